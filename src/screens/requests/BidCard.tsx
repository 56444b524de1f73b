import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bid, Match } from '../../../domain/model/bids';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { StatusPill } from '../../components/Pill';
import { Price } from '../../components/Price';
import { useFormat } from '../../hooks/useFormat';
import { PriceHistory } from './PriceHistory';
import { CoverMark, PriceMark } from './RequestFacts';
import { SeenFact } from './SeenFact';
import { TemplateSheet } from './templates/TemplateSheet';
import { useBidStatus } from './useBidStatus';

export interface StatedBidProps {
  request: Match;
  bid: Bid;
  summary: ReactNode;
  onEdit(): void;
}

export function BidCard({ request, bid }: { request: Match; bid: Bid }) {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useBidStatus(bid);
  const available = { startAt: bid.availableFrom, endAt: bid.availableTo };
  return (
    <Card title={t('requests.bid.title')} aside={<StatusPill status={status} />}>
      <Price amount={bid.price} currency={bid.currency} />
      <Fact icon="calendar-star">{request.event.title}</Fact>
      <Fact icon="clock-outline">{format.span(available, request.event.place.timeZone)}</Fact>
      {bid.status === 'pending' && (
        <>
          <CoverMark offer={bid} request={request} />
          <PriceMark offer={bid} request={request} />
          <SeenFact bid={bid} />
        </>
      )}
      {bid.terms ? <Fact icon="text-box-outline">{bid.terms}</Fact> : null}
      <PriceHistory bid={bid} />
    </Card>
  );
}

/** What can be done with a bid in any state. Children are further rows. */
export function BidMenu({ bid, children }: { bid: Bid; children?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [saving, setSaving] = useState(false);
  return (
    <MenuGroup>
      <MenuRow
        icon="message-text-outline"
        title={t('requests.bid.message')}
        onPress={() => navigation.navigate('Chat', { bidId: bid.id })}
      />
      <MenuRow
        icon="lightning-bolt-outline"
        title={t('requests.bid.saveAsTemplate')}
        onPress={() => setSaving(true)}
      />
      {children}
      {saving && (
        <TemplateSheet bid={bid} currency={bid.currency} onClose={() => setSaving(false)} />
      )}
    </MenuGroup>
  );
}
