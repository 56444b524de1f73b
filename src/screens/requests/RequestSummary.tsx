import { useTranslation } from 'react-i18next';
import type { Clash } from '../../../domain/clashes';
import type { Match } from '../../../domain/model/bids';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { IconDisc } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { CATEGORY_ICONS } from '../../theme/symbols';
import { PlaceCard } from '../places/PlaceCard';
import { OrganizerRow } from './OrganizerRow';
import { BudgetCap, ClashMark, useRequestWords } from './RequestFacts';

/** What a provider is told of an event, its organizer and its need. */
export function RequestSummary({ request, clash }: { request: Match; clash: Clash | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { event, need } = request;
  const { guests, distance } = useRequestWords(request);
  return (
    <>
      <Card title={event.title}>
        {event.description ? <Text size="small">{event.description}</Text> : null}
        <Fact icon="calendar-outline">{format.when(event)}</Fact>
        {clash && <ClashMark clash={clash} />}
        <Fact icon="account-group-outline">{guests}</Fact>
        {request.open && <Fact icon="map-marker-distance">{distance}</Fact>}
        {!event.exactPlace && (
          <>
            <Fact icon="map-marker-outline">{event.place.formattedAddress}</Fact>
            <Fact icon="lock-outline" tone="quiet">
              {t('requests.detail.townOnly')}
            </Fact>
          </>
        )}
        <OrganizerRow request={request} />
      </Card>
      {event.exactPlace && <PlaceCard place={event.place} />}
      <Card>
        <Row gap="m">
          <IconDisc name={CATEGORY_ICONS[need.category]} />
          <Text role="heading" aria-level={2} size="heading" fill>
            {t('requests.detail.need', { category: t(`common.categories.${need.category}`) })}
          </Text>
        </Row>
        {need.note ? <Text>{need.note}</Text> : null}
        <BudgetCap request={request} />
        {request.capSkipped && (
          <Notice text={t('requests.detail.capSkipped', { currency: event.currency })} />
        )}
      </Card>
    </>
  );
}
