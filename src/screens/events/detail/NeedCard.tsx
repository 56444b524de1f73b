import { useNavigation } from '@react-navigation/native';
import type { Engagement } from '../../../../domain/model/engagements';
import type { Event, Need } from '../../../../domain/model/events';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { IconDisc } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Pill, StatusPill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useTranslator } from '../../../hooks/useTranslator';
import { CATEGORY_ICONS } from '../../../theme/symbols';
import { NeedBooking } from './NeedBooking';

interface Props {
  need: Need;
  event: Event;
  booking?: Engagement;
  takesBids: boolean;
  onCloseNeed(): void;
}

export function NeedCard({ need, event, booking, takesBids, onCloseNeed }: Props) {
  const t = useTranslator();
  const format = useFormat();
  const navigation = useNavigation();
  const { category, note, budgetCap, bidCount } = need;
  const isDraft = event.status === 'draft';

  const openNeed = () => {
    if (isDraft) navigation.navigate('EventEditor', { eventId: event.id });
    else navigation.navigate('Offers', { needId: need.id });
  };
  const pill = takesBids ? (
    <Pill
      label={t('events.need.bids', { count: bidCount })}
      tone={bidCount > 0 ? 'primary' : 'quiet'}
    />
  ) : (
    <StatusPill status={booking?.status ?? (need.status === 'open' ? 'closed' : need.status)} />
  );

  return (
    <ListCard
      title={t(`common.categories.${category}`)}
      leading={<IconDisc name={CATEGORY_ICONS[category]} />}
      trailing={!isDraft && pill}
      onPress={openNeed}
    >
      {note !== '' && (
        <Text size="small" colour="quiet">
          {note}
        </Text>
      )}
      {booking && <NeedBooking engagement={booking} />}
      {!booking && budgetCap !== null && (
        <Fact icon="cash">
          {t('events.need.cap', { amount: format.money(budgetCap, event.currency) })}
        </Fact>
      )}
      {takesBids && (
        <>
          <Reach need={need} city={event.place?.city} />
          <Row wrap>
            {bidCount > 0 && (
              <Button compact kind="outlined" label={t('events.need.compare')} onPress={openNeed} />
            )}
            <Button compact kind="plain" label={t('events.need.close')} onPress={onCloseNeed} />
          </Row>
        </>
      )}
    </ListCard>
  );
}

function Reach({ need: { reach, budgetCap }, city }: { need: Need; city?: string }) {
  const t = useTranslator();
  if (reach === 0) {
    const why = budgetCap === null ? 'events.need.noneInArea' : 'events.need.noneWithinCap';
    return <Notice tone="warning" title={t('events.need.noReach')} text={t(why, { city })} />;
  }
  return (
    <Fact icon="send-outline">
      {reach === null ? t('events.need.matching') : t('events.need.reach', { count: reach })}
    </Fact>
  );
}
