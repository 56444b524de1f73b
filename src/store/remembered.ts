import { accountStore } from './stored';

/** What a screen wants back after a restart, such as a half-typed form. */
export const useRemembered = accountStore<Record<string, unknown>>('remembered', {});

export const recall = <Value>(key: string) => useRemembered.getState()[key] as Value | undefined;

export function remember(key: string, value: unknown): void {
  useRemembered.setState({ [key]: value });
}

export const forget = (key: string) => remember(key, undefined);
