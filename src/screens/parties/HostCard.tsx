import { useTranslation } from 'react-i18next';
import type { Listing } from '../../../domain/model/listings';
import { Card } from '../../components/Card';
import { PersonLink } from '../../components/PersonLink';
import { Rating } from '../../components/Rating';
import { SafetyButton } from '../../components/safety/SafetyButton';
import { useLive } from '../../hooks/useLive';
import { profileById } from '../../services/api/profiles';

export function HostCard({ listing: { id, ownerId } }: { listing: Listing }) {
  const { t } = useTranslation();
  const host = useLive(profileById(ownerId)).data;
  if (!host) return null;
  return (
    <Card
      title={t('parties.page.host')}
      aside={<SafetyButton person={host} target={{ kind: 'event', id }} />}
    >
      <PersonLink person={host}>
        <Rating of={host} />
      </PersonLink>
    </Card>
  );
}
