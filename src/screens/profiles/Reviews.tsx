import { useTranslation } from 'react-i18next';
import type { Profile } from '../../../domain/model/people';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ShowMore } from '../../components/ShowMore';
import { Text } from '../../components/Text';
import { Waiting } from '../../components/Waiting';
import { usePaged } from '../../hooks/usePaged';
import { reviewsAbout } from '../../services/api/reviews';
import { ReviewCard } from '../bookings/ReviewCard';

const FIRST_SHOWN = 5;

export function Reviews({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const list = usePaged(reviewsAbout(profile.id), FIRST_SHOWN);
  const reviews = list.data;
  return (
    <Column gap="m">
      <Text role="heading" aria-level={2} size="heading">
        {t('profiles.reviews.title')}
      </Text>
      {reviews?.map(review => <ReviewCard key={review.id} review={review} />) ?? (
        <Waiting live={list} />
      )}
      {reviews?.length === 0 && (
        <Card>
          <Text size="small" colour="quiet">
            {t('profiles.reviews.none')}
          </Text>
        </Card>
      )}
      {reviews?.length !== profile.ratingCount && (
        <ShowMore list={list} label={t('profiles.reviews.more')} />
      )}
    </Column>
  );
}
