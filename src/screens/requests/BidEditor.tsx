import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TERMS_MAX } from '../../../domain/actions/bids';
import type { BidTemplate } from '../../../domain/model/providers';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chips';
import { Field } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { AvailabilityFields, PriceFields } from './BidFields';
import { CounterNotice, MovedNotice } from './BidNotices';
import { useBidForm } from './useBidForm';
import type { OpenedRequest } from './useRequest';

interface Props extends OpenedRequest {
  templates: BidTemplate[];
  summary: ReactNode;
  onDone(): void;
}

/** Request Detail while a bid is being written. Someone who has bid before gets the form first. */
export function BidEditor({ request, bid, templates, summary, onDone }: Props) {
  const { t } = useTranslation();
  const form = useBidForm({ request, bid }, onDone);
  const [eventAtFirst] = useState(request.event);
  const label =
    bid?.status === 'pending' ? t('requests.form.sendRevision') : t('requests.form.submit');
  const discard = () => {
    form.startOver();
    onDone();
  };

  return (
    <Screen footer={<ActionButton label={label} action={form.submit} />}>
      {!bid && summary}
      <Card title={t('requests.bid.title')}>
        {bid && <CounterNotice bid={bid} />}
        {eventAtFirst.revision !== request.event.revision && (
          <MovedNotice before={eventAtFirst} now={request.event} />
        )}
        {form.restored && (
          <Notice icon="history" text={t('requests.form.restored')}>
            {!bid && (
              <Button
                kind="outlined"
                label={t('requests.form.startOver')}
                onPress={form.startOver}
              />
            )}
          </Notice>
        )}
        {templates.length > 0 && (
          <Field label={t('requests.form.fromTemplate')}>
            <Row wrap gap="xs">
              {templates.map(template => (
                <Chip
                  key={template.id}
                  icon="lightning-bolt"
                  label={template.name}
                  onPress={() => form.applyTemplate(template)}
                />
              ))}
            </Row>
          </Field>
        )}
        <PriceFields form={form} request={request} />
        <AvailabilityFields form={form} request={request} />
        <TextField
          control={form.control}
          name="terms"
          label={t('requests.form.terms')}
          placeholder={t('requests.form.termsExample')}
          max={TERMS_MAX}
          multiline
        />
        {bid && <Button kind="plain" label={t('requests.form.discard')} onPress={discard} />}
      </Card>
      {bid && summary}
    </Screen>
  );
}
