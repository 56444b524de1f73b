import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import type { Match } from '../../../domain/model/bids';
import { depositOf } from '../../../domain/money';
import { coverageOf } from '../../../domain/time';
import { Button } from '../../components/Button';
import { CurrencyField } from '../../components/form/CurrencyField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { AmountField } from '../../components/form/TextField';
import { useFormat } from '../../hooks/useFormat';
import { CoverMark, PriceMark } from './RequestFacts';
import { typedOfferFields, type BidForm } from './useBidForm';

interface Props {
  form: BidForm;
  request: Match;
}

/** The price and its currency, with what they come to as they are typed. */
export function PriceFields({ form: { control }, request }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, currency] = useWatch({ control, name: ['price', 'currency'] });
  const price = v.safeParse(typedOfferFields(currency, request.event, format.locale).price, typed);
  const hint = price.success
    ? t('requests.form.priceWorksOut', {
        perGuest: format.money(Math.round(price.output / request.event.guestCount), currency),
        deposit: format.money(depositOf(price.output), currency),
      })
    : t('requests.form.priceHint');
  return (
    <>
      <AmountField
        control={control}
        name="price"
        label={t('requests.form.price')}
        hint={hint}
        currency={currency}
      />
      {price.success && <PriceMark offer={{ price: price.output, currency }} request={request} />}
      <CurrencyField control={control} name="currency" />
    </>
  );
}

/** The availability in venue time, with how much of the event it covers. */
export function AvailabilityFields({ form: { control, coverWholeEvent }, request }: Props) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { event } = request;
  const names = ['availableFrom', 'availableTo'] as const;
  const [availableFrom, availableTo] = useWatch({ control, name: names });
  const times = v.safeParse(
    v.pick(v.object(typedOfferFields(event.currency, event, locale)), names),
    {
      availableFrom,
      availableTo,
    },
  );
  const whole = times.success && coverageOf(times.output, event) === event.endAt - event.startAt;
  return (
    <>
      <DateTimeField
        control={control}
        name="availableFrom"
        label={t('requests.form.availableFrom')}
      />
      <DateTimeField
        control={control}
        name="availableTo"
        label={t('requests.form.availableTo')}
        hint={t('requests.form.venueTime', { town: event.place.city })}
      />
      {times.success && <CoverMark offer={times.output} request={request} />}
      {!whole && (
        <Button kind="outlined" label={t('requests.form.wholeEvent')} onPress={coverWholeEvent} />
      )}
    </>
  );
}
