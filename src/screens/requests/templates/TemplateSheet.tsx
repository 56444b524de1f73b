import { useTranslation } from 'react-i18next';
import { PROVIDER_LIMITS, TERMS_MAX } from '../../../../domain/actions/bids';
import { PRICINGS } from '../../../../domain/model/providers';
import { ActionButton } from '../../../components/ActionButton';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { CurrencyField } from '../../../components/form/CurrencyField';
import { AmountField, TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/Sheet';
import { useTemplateForm, type TemplateSource } from './useTemplateForm';

export function TemplateSheet({ onClose, ...source }: TemplateSource & { onClose(): void }) {
  const { t } = useTranslation();
  const { control, perGuest, currency, save } = useTemplateForm(source, onClose);
  return (
    <Sheet
      title={source.template ? t('requests.templates.edit') : t('requests.templates.add')}
      onClose={onClose}
      footer={<ActionButton label={t('requests.templates.save')} action={save} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('requests.templates.name')}
        max={PROVIDER_LIMITS.templateName}
      />
      <ChoiceField
        control={control}
        name="pricing"
        label={t('requests.templates.pricing')}
        choices={PRICINGS.map(value => ({
          value,
          label: t(`requests.templates.pricings.${value}`),
        }))}
      />
      <AmountField
        control={control}
        name="amount"
        label={perGuest ? t('requests.templates.pricePerGuest') : t('requests.form.price')}
        currency={currency}
      />
      <CurrencyField control={control} name="currency" />
      <TextField
        control={control}
        name="terms"
        label={t('requests.form.terms')}
        placeholder={t('requests.form.termsExample')}
        max={TERMS_MAX}
        multiline
      />
    </Sheet>
  );
}
