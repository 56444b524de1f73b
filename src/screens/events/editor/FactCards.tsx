import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EVENT_LIMITS } from '../../../../domain/actions/events';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { CurrencyField } from '../../../components/form/CurrencyField';
import { AmountField, TextField } from '../../../components/form/TextField';
import { SwitchRow } from '../../../components/Menu';
import { useMe } from '../../../hooks/useMe';
import type { PlanControl } from './planForm';

interface Props {
  control: PlanControl;
}

export function BasicsCard({ control }: Props) {
  const { t } = useTranslation();
  const { role } = useMe();
  return (
    <Card title={t('events.editor.basics')}>
      <TextField
        control={control}
        name="title"
        label={t('events.fields.title')}
        placeholder={t('events.editor.titleExample')}
        max={EVENT_LIMITS.title}
      />
      <TextField
        control={control}
        name="description"
        label={t('events.fields.description')}
        placeholder={t('events.editor.descriptionExample')}
        multiline
        max={EVENT_LIMITS.description}
      />
      {role === 'planner' && (
        <TextField
          control={control}
          name="client"
          label={t('events.fields.client')}
          hint={t('events.editor.clientHint')}
          icon="account-tie-outline"
          autoCapitalize="words"
          max={EVENT_LIMITS.client}
        />
      )}
    </Card>
  );
}

export function BudgetCard({ control, lockedCurrency }: Props & { lockedCurrency?: string }) {
  const { t } = useTranslation();
  const currency = useWatch({ control, name: 'currency' });
  return (
    <Card title={t('events.editor.guestsAndBudget')}>
      <TextField
        control={control}
        name="guestCount"
        label={t('events.fields.guestCount')}
        icon="account-group-outline"
        inputMode="numeric"
      />
      <AmountField
        control={control}
        name="budget"
        label={t('events.fields.budget')}
        hint={t('events.editor.budgetHint')}
        icon="wallet-outline"
        currency={currency}
      />
      {currency === lockedCurrency ? (
        <Fact icon="lock-outline">{t('refusals.currency_locked')}</Fact>
      ) : (
        <CurrencyField control={control} name="currency" />
      )}
    </Card>
  );
}

export function VisibilityCard({ control }: Props) {
  const { t } = useTranslation();
  const visibility = useWatch({ control, name: 'visibility' });
  const { field: shareAddress } = useController({ control, name: 'shareAddress' });
  return (
    <Card title={t('events.editor.audience')}>
      <ChoiceField
        control={control}
        name="visibility"
        label={t('events.fields.visibility')}
        hint={t(`events.editor.visibilityHints.${visibility}`)}
        choices={[
          { value: 'private', label: t('events.visibility.private'), icon: 'lock-outline' },
          { value: 'public', label: t('events.visibility.public'), icon: 'earth' },
        ]}
      />
      {visibility === 'private' && (
        <SwitchRow
          icon="map-marker-check-outline"
          title={t('events.editor.shareAddress')}
          subtitle={t('events.editor.shareAddressHint')}
          value={shareAddress.value}
          onChange={shareAddress.onChange}
        />
      )}
    </Card>
  );
}
