import * as v from 'valibot';
import { text as textSchema } from '../../../domain/fields';
import { refusalOfRule } from '../../../domain/refusals';
import { forget, recall, remember, useRemembered } from '../../store/remembered';

/** A message being written. It is stored under `storageKey`, so it survives leaving and restarts. */
export function useComposer(storageKey: string, maxLength: number, onSend: (text: string) => void) {
  const text = useRemembered(() => recall<string>(storageKey) ?? '');
  const parsed = v.safeParse(textSchema(1, maxLength), text);
  return {
    text,
    setText: (value: string) => remember(storageKey, value || undefined),
    isValid: parsed.success,
    error: parsed.issues && text.trim() ? refusalOfRule(parsed.issues[0].message) : undefined,
    sendText() {
      // A second tap can arrive before the re-render that follows the first.
      if (!parsed.success || !recall(storageKey)) return;
      onSend(parsed.output);
      forget(storageKey);
    },
  };
}
