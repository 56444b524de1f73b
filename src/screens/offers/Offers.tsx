import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PublishedNeed } from '../../../domain/model/events';
import { whyClosed } from '../../../domain/offers';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chips';
import { IconButton } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Caption } from '../../components/Menu';
import { PagedList } from '../../components/PagedList';
import { Loaded, Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/params';
import type { OfferOrder } from '../../services/api/offers';
import { AcceptDialog } from './AcceptDialog';
import { CounterSheet } from './CounterSheet';
import { DeclineDialog } from './DeclineDialog';
import { NeedSummary } from './NeedSummary';
import { NoOffers } from './NoOffers';
import type { Answer } from './OfferActions';
import { OfferCard } from './OfferCard';
import { useMarkSeen } from './useMarkSeen';
import { useNeed } from './useNeed';
import { useOffers } from './useOffers';
import { useReachedRows } from './useReachedRows';
import { useShortlist } from './useShortlist';

const ANSWERS = { accept: AcceptDialog, counter: CounterSheet, decline: DeclineDialog };

export function Offers({ route }: ScreenProps<'Offers'>) {
  return (
    <Loaded live={useNeed(route.params.needId)}>
      {need => <OfferList key={need.id} need={need} />}
    </Loaded>
  );
}

function OfferList({ need }: { need: PublishedNeed }) {
  const { t } = useTranslation();
  const now = useNow();
  const [order, setOrder] = useState<OfferOrder>('price');
  const [answer, setAnswer] = useState<Answer | null>(null);
  const offers = useOffers(need, order);
  const shown = offers.data?.map(({ bid }) => bid) ?? [];
  const shortlist = useShortlist(shown);
  const { reachedCount, onViewableItemsChanged } = useReachedRows();
  useMarkSeen(shown.slice(0, reachedCount));
  const Answering = answer && ANSWERS[answer.kind];

  return (
    <Screen
      fixed
      footer={shortlist.bidIds.length > 0 && <CompareBar needId={need.id} {...shortlist} />}
    >
      <PagedList
        rowsPerScreen={2}
        list={offers}
        onViewableItemsChanged={onViewableItemsChanged}
        blank={<NoOffers need={need} />}
        header={
          <Column>
            <NeedSummary need={need} />
            {need.bidCount > 1 && (
              <Row spread gap="none">
                <Caption>{t('offers.count', { count: need.bidCount })}</Caption>
                <ChipGroup<OfferOrder>
                  label={t('offers.sortBy')}
                  value={order}
                  onChange={setOrder}
                  choices={[
                    { value: 'price', label: t('offers.price'), icon: 'arrow-up' },
                    { value: 'rating', label: t('offers.rating'), icon: 'arrow-down' },
                  ]}
                />
              </Row>
            )}
          </Column>
        }
        renderRow={({ bid, caption }) => (
          <Column>
            {caption && <Caption>{caption}</Caption>}
            <OfferCard
              bid={bid}
              need={need}
              open={!whyClosed(bid, need, now)}
              compared={shortlist.bidIds.includes(bid.id)}
              onCompare={shortlist.toggle}
              onAnswer={setAnswer}
            />
          </Column>
        )}
      />
      {Answering && <Answering bid={answer.bid} onClose={() => setAnswer(null)} />}
    </Screen>
  );
}

function CompareBar({
  needId,
  bidIds,
  fault,
  clear,
}: ReturnType<typeof useShortlist> & { needId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row top>
      <IconButton icon="close" label={t('offers.compare.clear')} onPress={clear} />
      <Button
        compact
        icon="view-column-outline"
        label={t('offers.compare.open', { count: bidIds.length })}
        disabledBecause={fault}
        onPress={() => navigation.navigate('SideBySide', { needId, bidIds })}
      />
    </Row>
  );
}
