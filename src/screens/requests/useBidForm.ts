import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { offerFields } from '../../../domain/actions/bids';
import { faultInAvailability, offerFromTemplate, type Offer } from '../../../domain/bidding';
import type { EventBrief } from '../../../domain/model/events';
import type { BidTemplate } from '../../../domain/model/providers';
import { editableAmount } from '../../../domain/money';
import { Refused } from '../../../domain/refusals';
import { coverageOf, instantToVenueTime } from '../../../domain/time';
import { typedAmount, typedTime } from '../../../domain/typed';
import { useFormat } from '../../hooks/useFormat';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import { reviseBid, submitBid } from '../../services/api/bids';
import { newId } from '../../services/api/call';
import { forget, recall } from '../../store/remembered';
import { showToast } from '../../store/toast';
import type { OpenedRequest } from './useRequest';

type TypedOffer = Record<keyof Offer, string>;
export type BidForm = ReturnType<typeof useBidForm>;

const keyOf = ({ request, bid }: OpenedRequest) =>
  `bid/${bid?.status === 'pending' ? bid.id : request.needId}`;

export const forgetUnsentBid = (opened: OpenedRequest) => forget(keyOf(opened));

export const hasUnsentBid = (opened: OpenedRequest) => recall(keyOf(opened)) !== undefined;

/** How each field of the form is read. */
export const typedOfferFields = (currency: string, { place }: EventBrief, locale: string) => ({
  ...offerFields,
  price: typedAmount(offerFields.price, currency, locale),
  availableFrom: typedTime(offerFields.availableFrom, place.timeZone),
  availableTo: typedTime(offerFields.availableTo, place.timeZone),
});

/** The form that revises a pending bid, or makes a new one starting from any earlier bid. */
export function useBidForm({ request, bid }: OpenedRequest, onSent: () => void) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const [newBidId] = useState(newId);
  const { event, needId } = request;

  const priceAndTerms = ({ price, currency, terms }: Offer) => ({
    price: editableAmount(price, currency, locale),
    currency,
    terms,
  });
  const between = (from: number, to: number) => ({
    availableFrom: instantToVenueTime(from, event.place.timeZone),
    availableTo: instantToVenueTime(to, event.place.timeZone),
  });
  const wholeEvent = between(event.startAt, event.endAt);

  const form = useSchemaForm<TypedOffer, Offer>({
    rememberAs: keyOf({ request, bid }),
    initial: {
      ...(bid ? priceAndTerms(bid) : { price: '', currency: event.currency, terms: '' }),
      ...(bid && coverageOf(bid, event) > 0
        ? between(bid.availableFrom, bid.availableTo)
        : wholeEvent),
    },
    schema: ({ currency }) => v.object(typedOfferFields(currency, event, locale)),
  });

  const submit = useSubmit(form, async offer => {
    const fault = faultInAvailability(offer, event);
    if (fault) throw new Refused(fault.code, fault);
    const stated = { ...offer, eventRevision: event.revision };
    if (bid?.status === 'pending') {
      await reviseBid({ ...stated, bidId: bid.id });
      showToast(t('requests.toasts.revised'));
    } else {
      await submitBid({ ...stated, bidId: newBidId, needId });
      showToast(t('requests.toasts.sent'));
    }
    onSent();
  });

  function fill(values: Partial<TypedOffer>) {
    for (const [name, value] of Object.entries(values))
      form.setValue(name as keyof TypedOffer, value);
    if (form.formState.isSubmitted) void form.trigger();
  }

  return {
    control: form.control,
    restored: form.restored,
    startOver: form.startOver,
    submit,
    applyTemplate: (template: BidTemplate) =>
      fill(priceAndTerms(offerFromTemplate(template, event))),
    coverWholeEvent: () => fill(wholeEvent),
  };
}
