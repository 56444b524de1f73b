import type { Reputation } from '../../domain/model/people';
import { useFormat } from '../hooks/useFormat';
import { useTranslator } from '../hooks/useTranslator';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A mean rating with its number of reviews, or "New" before the first. */
export function Rating({
  of: { ratingAvg, ratingCount },
}: {
  of: Pick<Reputation, 'ratingAvg' | 'ratingCount'>;
}) {
  const t = useTranslator();
  const format = useFormat();
  const rated = ratingCount > 0;
  return (
    <Row gap="xs" wrap>
      <Icon name={rated ? 'star' : 'star-outline'} size={16} colour={rated ? 'warning' : 'quiet'} />
      <Text size="small" weight="semibold">
        {rated ? format.rating(ratingAvg) : t('common.unrated')}
      </Text>
      {rated && (
        <Text size="small" colour="quiet">
          {t('common.reviewCount', { count: ratingCount })}
        </Text>
      )}
    </Row>
  );
}
