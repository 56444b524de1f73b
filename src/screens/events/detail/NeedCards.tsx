import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Engagement } from '../../../../domain/model/engagements';
import type { Event, EventRecords, Need } from '../../../../domain/model/events';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { Fact } from '../../../components/Fact';
import { IconDisc } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Pill, StatusPill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { closeNeed } from '../../../services/api/events';
import { CATEGORY_ICONS } from '../../../theme/symbols';

export function NeedCards({ records, ongoing }: { records: EventRecords; ongoing: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event, needs, engagements } = records;
  const [closingId, setClosingId] = useState<string | null>(null);
  const closing = needs.find(({ id }) => id === closingId);

  const cardFor = (need: Need) => {
    const head = {
      title: t(`common.categories.${need.category}`),
      subtitle: need.note,
      leading: <IconDisc name={CATEGORY_ICONS[need.category]} />,
      onPress: () => navigation.navigate('Offers', { needId: need.id }),
    };
    const booking = engagements.find(({ id }) => id === need.acceptedBidId);
    if (event.status === 'draft')
      return (
        <ListCard
          {...head}
          onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
        >
          <Cap need={need} event={event} />
        </ListCard>
      );
    if (booking)
      return (
        <ListCard
          {...head}
          trailing={<StatusPill status={booking.status} />}
          onPress={() => navigation.navigate('EngagementDetail', { engagementId: booking.id })}
        >
          <Booking engagement={booking} />
        </ListCard>
      );
    if (need.status !== 'open' || !ongoing)
      return (
        <ListCard
          {...head}
          trailing={<StatusPill status={need.status === 'filled' ? 'filled' : 'closed'} />}
        />
      );

    const bids = t('events.need.bids', { count: need.bidCount });
    return (
      <ListCard
        {...head}
        trailing={<Pill label={bids} tone={need.bidCount > 0 ? 'primary' : 'quiet'} />}
      >
        {need.reach === 0 && <NoReach need={need} event={event} />}
        <Row spread wrap>
          <Column>
            <Reach need={need} />
            <Cap need={need} event={event} />
          </Column>
          <Button
            kind="plain"
            label={t('events.need.close')}
            onPress={() => setClosingId(need.id)}
          />
        </Row>
      </ListCard>
    );
  };

  return (
    <>
      {needs.map(need => (
        <Column key={need.id}>{cardFor(need)}</Column>
      ))}
      {closing && <CloseNeedDialog need={closing} onClose={() => setClosingId(null)} />}
    </>
  );
}

function Reach({ need: { reach } }: { need: Need }) {
  const { t } = useTranslation();
  if (reach === 0) return null;
  return (
    <Fact icon="send-outline">
      {reach === null ? t('events.need.matching') : t('events.need.reach', { count: reach })}
    </Fact>
  );
}

function Cap({ need: { budgetCap }, event }: { need: Need; event: Event }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (budgetCap === null) return null;
  return (
    <Fact icon="cash">
      {t('events.need.cap', { amount: format.money(budgetCap, event.currency) })}
    </Fact>
  );
}

function NoReach({ need, event }: { need: Need; event: Event }) {
  const { t } = useTranslation();
  const why = need.budgetCap === null ? 'events.need.noneInArea' : 'events.need.noneWithinCap';
  return (
    <Notice
      tone="warning"
      title={t('events.need.noReach')}
      text={t(why, { city: event.place?.city })}
    />
  );
}

function Booking({ engagement }: { engagement: Engagement }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Row spread wrap>
        <Text weight="medium">{format.name(engagement.provider)}</Text>
        <Text size="heading" weight="bold">
          {format.money(engagement.price, engagement.currency)}
        </Text>
      </Row>
      {engagement.reconfirmFrom && (
        <Fact icon="calendar-question" tone="warning">
          {t('events.need.reconfirming')}
        </Fact>
      )}
    </>
  );
}

function CloseNeedDialog({ need, onClose }: { need: Need; onClose(): void }) {
  const { t } = useTranslation();
  const sentences = [t('events.need.closeConsequence')];
  if (need.bidCount > 0) sentences.push(t('events.impact.expires', { count: need.bidCount }));
  return (
    <Dialog
      icon="close-circle-outline"
      destructive
      title={t('events.need.closeTitle', { category: t(`common.categories.${need.category}`) })}
      consequence={sentences.join(' ')}
      confirmLabel={t('events.need.close')}
      onConfirm={() => closeNeed({ needId: need.id })}
      onClose={onClose}
    />
  );
}
