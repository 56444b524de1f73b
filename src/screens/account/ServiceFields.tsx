import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PROFILE_LIMITS } from '../../../domain/actions/accounts';
import { categoriesFor } from '../../../domain/roles';
import { cleanTags } from '../../../domain/tags';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { CurrencyField } from '../../components/form/CurrencyField';
import { AmountField, TextField } from '../../components/form/TextField';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { CATEGORY_ICONS } from '../../theme/symbols';
import type { ProfileControl } from './useProfileForm';

export function ServiceFields({ control }: { control: ProfileControl }) {
  const { t } = useTranslation();
  const [currency, typedTags] = useWatch({ control, name: ['service.currency', 'service.tags'] });
  const tags = cleanTags([typedTags]).slice(0, PROFILE_LIMITS.tags);
  const categories = categoriesFor(useMe().role).map(value => ({
    value,
    label: t(`common.categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
  return (
    <Card title={t('account.profile.service')}>
      <Text size="small" colour="quiet">
        {t('account.profile.serviceHelp')}
      </Text>
      <ChoiceField
        control={control}
        name="service.category"
        label={t('account.profile.category')}
        choices={categories}
      />
      <TextField
        control={control}
        name="service.serviceRadiusKm"
        label={t('account.profile.radius')}
        hint={t('account.profile.radiusHint', { limit: PROFILE_LIMITS.radiusKm })}
        suffix={t('account.profile.radiusUnit')}
        inputMode="numeric"
      />
      <AmountField
        control={control}
        name="service.minPrice"
        label={t('account.profile.minPrice')}
        hint={t('account.profile.minPriceHint')}
        currency={currency}
      />
      <CurrencyField control={control} name="service.currency" />
      <TextField
        control={control}
        name="service.tags"
        label={t('account.profile.tags')}
        hint={t('account.profile.tagsHint', { limit: PROFILE_LIMITS.tags })}
      />
      {tags.length > 0 && (
        <Row wrap>
          {tags.map(tag => (
            <Pill key={tag} label={tag} tone="secondary" />
          ))}
        </Row>
      )}
    </Card>
  );
}
