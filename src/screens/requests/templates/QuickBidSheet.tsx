import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { offerFromTemplate } from '../../../../domain/bidding';
import type { Clash } from '../../../../domain/clashes';
import type { Match } from '../../../../domain/model/bids';
import type { BidTemplate } from '../../../../domain/model/providers';
import { ActionButton } from '../../../components/ActionButton';
import { ChipGroup } from '../../../components/Chips';
import { Fact, Figure } from '../../../components/Fact';
import { Field } from '../../../components/form/Field';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { submitBid } from '../../../services/api/bids';
import { newId } from '../../../services/api/call';
import { showToast } from '../../../store/toast';
import { ClashMark, CoverMark, PriceMark } from '../RequestFacts';
import { forgetUnsentBid } from '../useBidForm';

interface Props {
  request: Match;
  clash: Clash | null;
  templates: BidTemplate[];
  onClose(): void;
}

/** Bids with a template, after showing exactly what will be sent. */
export function QuickBidSheet({ request, clash, templates, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { event, needId } = request;
  const [bidId] = useState(newId);
  const [chosenId, choose] = useState<string>();
  const template = templates.find(({ id }) => id === chosenId) ?? templates[0];
  const offer = template && offerFromTemplate(template, event);
  const submit = useAction(async () => {
    await submitBid({ ...offer!, bidId, needId, eventRevision: event.revision });
    forgetUnsentBid({ request, bid: null });
    showToast(t('requests.toasts.sent'));
    onClose();
  });

  if (!offer) return null;
  return (
    <Sheet
      title={t('requests.quick.title')}
      onClose={onClose}
      footer={<ActionButton label={t('requests.form.submit')} action={submit} />}
    >
      <Text weight="semibold">{event.title}</Text>
      {request.need.note ? <Text size="small">{request.need.note}</Text> : null}
      <Fact icon="calendar-outline">{format.when(event)}</Fact>
      {clash && <ClashMark clash={clash} />}
      <Field label={t('requests.quick.template')}>
        <ChipGroup
          label={t('requests.quick.template')}
          choices={templates.map(({ id, name }) => ({ value: id, label: name }))}
          value={template.id}
          onChange={choose}
        />
      </Field>
      <Figure
        strong
        label={t('requests.bid.title')}
        value={format.money(offer.price, offer.currency)}
      />
      {template.pricing === 'per_guest' && (
        <Fact icon="account-group-outline">
          {t('requests.quick.perGuest', {
            amount: format.money(template.amount, offer.currency),
            guests: format.number(event.guestCount),
          })}
        </Fact>
      )}
      <PriceMark offer={offer} request={request} />
      <CoverMark offer={offer} request={request} />
      {offer.terms ? <Fact icon="text-box-outline">{offer.terms}</Fact> : null}
    </Sheet>
  );
}
