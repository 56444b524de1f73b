import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as v from 'valibot';
import { Refused, rule, type Refusal } from '../../domain/refusals';
import { refusalOf } from '../services/api/failures';
import { forget, recall, remember } from '../store/remembered';
import { useAction } from './useAction';

interface FormOptions<Values, Output> {
  /** Turns what was typed into what is sent. It may depend on the values, such as their currency. */
  schema(values: Values): v.GenericSchema<unknown, Output>;
  initial: Values;
  /** Keeps what is typed under this key until it is sent, so it survives leaving and restarts. */
  rememberAs?: string;
  /** Used instead of `initial` for the fields that a remembered form lacks. */
  restoredDefaults?: Partial<Values>;
}

export type SchemaForm<Values extends FieldValues, Output> = UseFormReturn<
  Values,
  unknown,
  Output
> & {
  /** Whether the form opened with text from an earlier visit. */
  restored: boolean;
  /** Returns to the initial values. */
  startOver(): void;
  forget(): void;
};

export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  initial,
  rememberAs,
  restoredDefaults,
}: FormOptions<Values, Output>): SchemaForm<Values, Output> {
  const [kept, setKept] = useState(() => (rememberAs ? recall<Values>(rememberAs) : undefined));
  const form = useForm<Values, unknown, Output>({
    defaultValues: { ...initial, ...(kept && restoredDefaults), ...kept } as DefaultValues<Values>,
    resolver: (values, ...rest) =>
      valibotResolver(schema(values) as v.GenericSchema<Values, Output>)(values, ...rest),
  });

  const { watch } = form;
  useEffect(() => {
    if (!rememberAs) return undefined;
    return watch((values, { name }) => name && remember(rememberAs, values)).unsubscribe;
  }, [watch, rememberAs]);

  const forgetKept = () => rememberAs && forget(rememberAs);
  return {
    ...form,
    restored: kept !== undefined,
    forget: forgetKept,
    startOver() {
      form.reset(initial);
      setKept(undefined);
      forgetKept();
    },
  };
}

/** Shows each fault beside its field and stops the submit. */
function refuseFields<Values extends FieldValues, Output>(
  form: SchemaForm<Values, Output>,
  faults: Refusal[],
): never {
  for (const { code, field, values } of faults) {
    form.setError(
      field as Path<Values>,
      { message: rule(code, values?.limit as number | undefined) },
      { shouldFocus: true },
    );
  }
  throw new Refused('check_form');
}

/** Validates a form and sends it. A refusal that names a field shows beside it, and nothing is cleared. */
export function useSubmit<Values extends FieldValues, Output>(
  form: SchemaForm<Values, Output>,
  send: (output: Output) => unknown,
) {
  return useAction(async () => {
    const valid: Output[] = [];
    await form.handleSubmit(output => valid.push(output))();
    const [output] = valid;
    if (output === undefined) throw new Refused('check_form');
    try {
      await send(output);
      form.forget();
    } catch (error) {
      const refusal = refusalOf(error);
      const shown = refusal.field && form.getValues(refusal.field as Path<Values>) !== undefined;
      if (shown) refuseFields(form, [refusal]);
      throw new Refused(refusal.code, refusal);
    }
  });
}
