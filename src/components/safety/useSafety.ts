import { useState } from 'react';
import * as v from 'valibot';
import { reportFields, type ReportTarget } from '../../../domain/actions/accounts';
import type { Person } from '../../../domain/model/people';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import { report } from '../../services/api/safety';
import { useBlocking } from './useBlocking';

export interface SafetyOptions {
  target: ReportTarget;
  /** Who is behind the target. */
  person: Person;
  /** Opens on the choice between reporting and blocking. */
  withMenu?: boolean;
  onClose(): void;
}

const schema = () => v.object(reportFields);

export function useSafety({ target, person, withMenu, onClose }: SafetyOptions) {
  const name = useFormat().name(person);
  const [step, goTo] = useState<'menu' | 'report' | 'sent' | 'block'>(withMenu ? 'menu' : 'report');
  const isBlocked = useMe().blockedIds.includes(person.id);

  const form = useSchemaForm({
    schema,
    initial: { reason: null as string | null, note: '' },
    rememberAs: `report/${target.kind}/${target.id}`,
  });
  const send = useSubmit(form, async fields => {
    await report({ target, ...fields });
    goTo('sent');
  });

  return {
    name,
    step,
    goTo,
    isBlocked,
    control: form.control,
    send,
    ...useBlocking(person, onClose),
  };
}

export type Safety = ReturnType<typeof useSafety>;
