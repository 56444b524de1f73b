import * as v from 'valibot';
import { messageText } from '../../../domain/actions/chat';
import { refusalOfRule } from '../../../domain/refusals';
import { newId } from '../../services/api/call';
import { post } from '../../store/outbox';
import { forget, recall, remember, useRemembered } from '../../store/remembered';

/** A message being written. It survives leaving and restarts, and is sent through the outbox. */
export function useComposer(bidId: string) {
  const key = `chat/${bidId}`;
  const typed = useRemembered(() => recall<string>(key) ?? '');
  const parsed = v.safeParse(messageText, typed);
  return {
    typed,
    type: (text: string) => remember(key, text || undefined),
    ready: parsed.success,
    fault: parsed.issues && typed.trim() ? refusalOfRule(parsed.issues[0].message) : undefined,
    send() {
      // A second tap can come before the screen has caught up with the first.
      if (!parsed.success || !recall(key)) return;
      const input = { bidId, messageId: newId(), text: parsed.output };
      void post({ action: 'sendMessage', input });
      forget(key);
    },
  };
}
