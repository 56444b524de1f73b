import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { CURRENCIES, currencyFacts } from '../../../domain/money';
import { useTranslator } from '../../hooks/useTranslator';
import { MenuRow } from '../Menu';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Field, useField, type Bound } from './Field';
import { PickerBox } from './PickerBox';
import { TextBox } from './TextField';

const COMMON = ['USD', 'EUR', 'GBP', 'MXN', 'CAD', 'AUD'];

function currenciesLike(query: string): string[] {
  const fits = (code: string) => {
    const { name, native, symbol } = currencyFacts(code);
    return `${code} ${name} ${native} ${symbol}`.toUpperCase().includes(query);
  };
  return [...CURRENCIES.filter(code => code.startsWith(query)), ...CURRENCIES.filter(fits)];
}

export function CurrencyField<Values extends FieldValues, Output>({
  hint,
  ...bound
}: { hint?: string } & Bound<Values, string, Output>) {
  const t = useTranslator();
  const { value, onChange, error } = useField<Values, string, Output>(bound);
  const [query, setQuery] = useState<string | null>(null);
  const label = t('common.currency.label');
  const wanted = query?.trim().toUpperCase();
  const shown = [...new Set(wanted ? currenciesLike(wanted) : [value, ...COMMON])];

  const choose = (code: string) => {
    setQuery(null);
    onChange(code);
  };
  return (
    <Field label={label} hint={hint} error={error}>
      <PickerBox
        label={label}
        icon="cash-multiple"
        text={`${value} · ${currencyFacts(value).native}`}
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
          {shown.map(code => (
            <MenuRow
              key={code}
              icon={code === value ? 'check-circle' : 'circle-outline'}
              title={code}
              subtitle={currencyFacts(code).native}
              onPress={() => choose(code)}
            />
          ))}
          {shown.length === 0 && <Text colour="quiet">{t('common.currency.none')}</Text>}
        </Sheet>
      )}
    </Field>
  );
}
