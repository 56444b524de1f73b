import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLanguage } from '../../hooks/useLanguage';
import { useTranslator } from '../../hooks/useTranslator';
import { MenuRow } from '../Menu';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { COMMON_CURRENCIES, getCurrencyName, searchCurrencies } from './currencyNames';
import { Field, useField, type Bound } from './Field';
import { PickerBox } from './PickerBox';
import { TextBox } from './TextField';

export function CurrencyField<Values extends FieldValues, Output>({
  hint,
  ...bound
}: { hint?: string } & Bound<Values, string, Output>) {
  const t = useTranslator();
  const language = useLanguage();
  const { value, onChange, error } = useField<Values, string, Output>(bound);
  const [query, setQuery] = useState<string | null>(null);
  const label = t('common.currency.label');
  const codes = query?.trim()
    ? searchCurrencies(query, language)
    : [...new Set([value, ...COMMON_CURRENCIES])];

  const selectCurrency = (code: string) => {
    setQuery(null);
    onChange(code);
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <PickerBox
        label={label}
        icon="cash-multiple"
        text={`${value} · ${getCurrencyName(value, language)}`}
        invalid={Boolean(error)}
        onPress={() => setQuery('')}
      />
      {query !== null && (
        <Sheet title={label} onClose={() => setQuery(null)}>
          <TextBox
            label={t('common.currency.search')}
            icon="magnify"
            autoCorrect={false}
            value={query}
            onChange={setQuery}
          />
          {codes.map(code => (
            <MenuRow
              key={code}
              icon={code === value ? 'check-circle' : 'circle-outline'}
              title={code}
              subtitle={getCurrencyName(code, language)}
              onPress={() => selectCurrency(code)}
            />
          ))}
          {codes.length === 0 && <Text colour="quiet">{t('common.currency.none')}</Text>}
        </Sheet>
      )}
    </Field>
  );
}
