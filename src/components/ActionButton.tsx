import type { ComponentProps } from 'react';
import type { Action } from '../hooks/useAction';
import { useTranslator } from '../hooks/useTranslator';
import { isPassing } from '../services/api/failures';
import { Button } from './Button';
import { RefusalNotice } from './Notice';

type Props = Omit<ComponentProps<typeof Button>, 'onPress' | 'busy'> & { action: Action };

/** A button for something that the server does. It shows the wait and any refusal, and turns into the retry. */
export function ActionButton({ action: { run, busy, refusal }, label, ...button }: Props) {
  const t = useTranslator();
  const retries = refusal && (isPassing(refusal) || refusal.code === 'unexpected');
  return (
    <>
      <RefusalNotice refusal={refusal} />
      <Button
        needsConnection
        {...button}
        label={retries ? t('common.retry') : label}
        busy={busy}
        onPress={run}
      />
    </>
  );
}
