import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { price } from '../../../domain/fields';
import type { Bid } from '../../../domain/model/bids';
import { typedAmount } from '../../../domain/typed';
import { ActionButton } from '../../components/ActionButton';
import { Figure } from '../../components/Fact';
import { AmountField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useFormat } from '../../hooks/useFormat';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import { asSeen, proposePrice } from '../../services/api/offers';
import { showToast } from '../../store/toast';
import { PriceHistory } from '../requests/PriceHistory';
import { useLatest } from './useLatest';

export function CounterSheet({ bid: seen, onClose }: { bid: Bid; onClose(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const bid = useLatest(seen);
  const form = useSchemaForm({
    schema: () => v.object({ price: typedAmount(price, bid.currency, format.locale) }),
    initial: { price: '' },
    rememberAs: `counter/${bid.id}`,
  });
  const send = useSubmit(form, async proposal => {
    await proposePrice({ ...asSeen(bid), ...proposal });
    onClose();
    showToast(t('offers.counter.done'));
  });

  return (
    <Sheet
      title={t('offers.counter.title')}
      onClose={onClose}
      footer={<ActionButton label={t('offers.counter.send')} action={send} />}
    >
      <Figure
        strong
        label={format.name(bid.provider)}
        value={format.money(bid.price, bid.currency)}
      />
      <AmountField
        control={form.control}
        name="price"
        label={t('offers.counter.label')}
        hint={t('offers.counter.hint')}
        currency={bid.currency}
        onSubmitEditing={() => send.run()}
      />
      <PriceHistory bid={bid} />
    </Sheet>
  );
}
