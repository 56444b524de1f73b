import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { templateFields } from '../../../../domain/actions/bids';
import type { Bid } from '../../../../domain/model/bids';
import type { BidTemplate } from '../../../../domain/model/providers';
import { editableAmount } from '../../../../domain/money';
import { typedAmount } from '../../../../domain/typed';
import { useFormat } from '../../../hooks/useFormat';
import { useSchemaForm, useSubmit } from '../../../hooks/useSchemaForm';
import { newId } from '../../../services/api/call';
import { saveTemplate } from '../../../services/api/providerSettings';
import { showToast } from '../../../store/toast';

/** What the form starts from: a template to edit, a bid to copy, or only a currency. */
export interface TemplateSource {
  currency: string;
  template?: BidTemplate;
  bid?: Bid;
}

export function useTemplateForm({ currency, template, bid }: TemplateSource, onSaved: () => void) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const [templateId] = useState(() => template?.id ?? newId());
  const editable = (minor?: number) => (minor ? editableAmount(minor, currency, locale) : '');

  const form = useSchemaForm({
    rememberAs: `template/${(template ?? bid)?.id ?? 'new'}`,
    initial: {
      name: template?.name ?? '',
      pricing: (template?.pricing ?? 'flat') as string,
      amount: editable(template?.amount ?? bid?.price),
      currency,
      terms: (template ?? bid)?.terms ?? '',
    },
    schema: values =>
      v.object({
        ...templateFields,
        amount: typedAmount(templateFields.amount, values.currency, locale),
      }),
  });
  const { control, getValues, setValue } = form;
  const [pricing, chosenCurrency] = useWatch({ control, name: ['pricing', 'currency'] });
  const perGuest = pricing === 'per_guest';

  // A bid's price follows the choice of pricing, until the provider types another amount.
  const [whole, share] = [
    editable(bid?.price),
    editable(bid && Math.round(bid.price / bid.event.guestCount)),
  ];
  useEffect(() => {
    if (whole !== share && getValues('amount') === (perGuest ? whole : share))
      setValue('amount', perGuest ? share : whole);
  }, [perGuest, whole, share, getValues, setValue]);

  const save = useSubmit(form, async fields => {
    await saveTemplate({ templateId, ...fields });
    showToast(t('requests.templates.saved'));
    onSaved();
  });
  return { control, perGuest, currency: chosenCurrency, save };
}
