import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { offerOf } from '../../../domain/bidding';
import type { Bid } from '../../../domain/model/bids';
import { coverageOf } from '../../../domain/time';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Layout';
import { MenuRow } from '../../components/Menu';
import { RefusalNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { keepBid, reviseBid, withdrawBid } from '../../services/api/bids';
import { showToast } from '../../store/toast';
import { BidCard, BidMenu, type StatedBidProps } from './BidCard';
import { CounterNotice, MovedNotice } from './BidNotices';

/** Request Detail while the bid waits for the organizer, or for its provider's answer. */
export function PendingBid({ request, bid, summary, onEdit }: StatedBidProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [withdrawing, setWithdrawing] = useState(false);
  return (
    <Screen footer={<Answers bid={bid} onEdit={onEdit} />}>
      {bid.before && <MovedNotice before={bid.before} now={bid.event} />}
      <CounterNotice bid={bid} />
      <BidCard request={request} bid={bid} />
      <BidMenu bid={bid}>
        <MenuRow
          destructive
          icon="undo"
          title={t('requests.withdraw.action')}
          onPress={() => setWithdrawing(true)}
        />
      </BidMenu>
      {summary}
      {withdrawing && (
        <Dialog
          destructive
          icon="undo"
          title={t('requests.withdraw.title')}
          consequence={t('requests.withdraw.consequence', {
            name: format.name(bid.organizer),
            price: format.money(bid.price, bid.currency),
          })}
          confirmLabel={t('requests.withdraw.action')}
          onConfirm={() => withdrawBid({ bidId: bid.id })}
          onClose={() => setWithdrawing(false)}
        />
      )}
    </Screen>
  );
}

/** The answers that fit the bid. One that no longer overlaps the event can only be revised. */
function Answers({ bid, onEdit }: { bid: Bid; onEdit(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { counterPrice, currency } = bid;
  const seen = { bidId: bid.id, eventRevision: bid.event.revision };
  const keep = useAction(async () => {
    await keepBid(seen);
    showToast(t('requests.toasts.kept'));
  });
  const take = useAction(async (price: number) => {
    await reviseBid({ ...offerOf(bid), ...seen, price });
    showToast(t('requests.toasts.taken'));
  });

  if (coverageOf(bid, bid.event) === 0 || (counterPrice === null && !bid.changed))
    return <Button label={t('requests.bid.revise')} onPress={onEdit} />;
  if (counterPrice === null)
    return (
      <>
        <ActionButton label={t('requests.moved.keep')} action={keep} />
        <Button kind="outlined" label={t('requests.bid.revise')} onPress={onEdit} />
      </>
    );
  return (
    <>
      <RefusalNotice refusal={keep.refusal} />
      <ActionButton
        label={t('requests.counter.take', { price: format.money(counterPrice, currency) })}
        action={{ ...take, run: () => take.run(counterPrice) }}
      />
      <Row wrap top>
        <Button compact kind="outlined" label={t('requests.counter.answer')} onPress={onEdit} />
        <Button
          compact
          needsConnection
          kind="outlined"
          label={t('requests.counter.keep')}
          busy={keep.busy}
          onPress={keep.run}
        />
      </Row>
    </>
  );
}
