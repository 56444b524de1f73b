import { useTranslation } from 'react-i18next';
import type { Bid } from '../../../domain/model/bids';
import type { WhenAndWhere } from '../../../domain/model/events';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { WhatChanged } from './WhatChanged';

export function MovedNotice(change: { before: WhenAndWhere; now: WhenAndWhere }) {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" title={t('requests.moved.title')} text={t('requests.moved.text')}>
      <WhatChanged {...change} />
    </Notice>
  );
}

/** The organizer's unanswered proposal, if there is one. */
export function CounterNotice({ bid: { counterPrice, price, currency, organizer } }: { bid: Bid }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (counterPrice === null) return null;
  return (
    <Notice
      icon="swap-horizontal"
      title={t('requests.counter.title', { price: format.money(counterPrice, currency) })}
      text={t('requests.counter.text', {
        name: format.name(organizer),
        price: format.money(price, currency),
      })}
    />
  );
}
