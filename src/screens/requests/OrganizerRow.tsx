import { useTranslation } from 'react-i18next';
import type { Match } from '../../../domain/model/bids';
import { Column, Divider, Row } from '../../components/Layout';
import { PersonLink } from '../../components/PersonLink';
import { Rating } from '../../components/Rating';
import { SafetyButton } from '../../components/safety/SafetyButton';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';
import { profileById } from '../../services/api/profiles';

/** Who is asking and how their earlier events went, so a provider can tell that a request is real. */
export function OrganizerRow({ request }: { request: Match }) {
  const { t } = useTranslation();
  const organizer = useLive(profileById(request.ownerId)).data;
  if (!organizer) return null;
  return (
    <>
      <Divider />
      <Row gap="none">
        <Column fill>
          <PersonLink person={organizer}>
            <Rating of={organizer} />
            <Text size="small" colour="quiet">
              {t('requests.detail.eventsCompleted', { count: organizer.eventsCompleted })}
            </Text>
          </PersonLink>
        </Column>
        <SafetyButton person={organizer} target={{ kind: 'event', id: request.eventId }} />
      </Row>
    </>
  );
}
