import type * as v from 'valibot';
import type { RateName } from '../rates';
import type { Role } from '../roles';

/** The callables, grouped by what each has to load. */
export type Endpoint = 'marketplace' | 'places' | 'photos' | 'assistant';

export interface ActionRow<Input extends v.GenericSchema = v.GenericSchema, Result = unknown> {
  roles: readonly Role[];
  input: Input;
  /** Defaults to `marketplace`. */
  endpoint?: Endpoint;
  rate?: RateName;
  /** Allowed before Profile Setup is saved. */
  beforeSetup?: true;
  whileSuspended?: true;
  result?: Result;
}

export const action = <Input extends v.GenericSchema, Result = void>(
  row: ActionRow<Input, Result>,
) => row;

/** Declares a row's result type. It has no value at run time. */
export const returns = <Result>() => undefined as Result;
