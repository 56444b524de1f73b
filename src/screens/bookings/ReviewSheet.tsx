import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ENGAGEMENT_LIMITS, reviewFields } from '../../../domain/actions/engagements';
import { rule } from '../../../domain/refusals';
import { ActionButton } from '../../components/ActionButton';
import { Field, useField } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import { writeReview } from '../../services/api/reviews';
import { StarPicker } from './Stars';
import type { Booking } from './useBooking';

const initial = { stars: 0, text: '' };
const schema = () =>
  v.object({
    ...reviewFields,
    stars: v.pipe(v.number(), v.notValue(initial.stars, rule('choose_one')), reviewFields.stars),
  });

export function ReviewSheet({ booking, onClose }: { booking: Booking; onClose(): void }) {
  const { t } = useTranslation();
  const { engagement, subject, otherName } = booking;
  const form = useSchemaForm({ schema, initial, rememberAs: `review/${engagement.id}` });
  const submit = useSubmit(form, review => writeReview({ ...subject, ...review }).then(onClose));
  const stars = useField<typeof initial, number, typeof initial>({
    control: form.control,
    name: 'stars',
  });
  return (
    <Sheet
      title={t('bookings.review.title', { name: otherName })}
      onClose={onClose}
      footer={<ActionButton label={t('bookings.review.send')} action={submit} />}
    >
      <Field label={t('bookings.review.rating')} error={stars.error}>
        <StarPicker
          label={t('bookings.review.rating')}
          value={stars.value}
          onChange={stars.onChange}
        />
      </Field>
      <TextField
        control={form.control}
        name="text"
        label={t('bookings.review.text')}
        hint={t('bookings.review.hint')}
        max={ENGAGEMENT_LIMITS.review}
        multiline
      />
    </Sheet>
  );
}
