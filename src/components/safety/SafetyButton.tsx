import { useState } from 'react';
import type { ReportTarget } from '../../../domain/actions/accounts';
import type { Person } from '../../../domain/model/people';
import { useMe } from '../../hooks/useMe';
import { useTranslator } from '../../hooks/useTranslator';
import { IconButton } from '../Icon';
import { ReportSheet } from './ReportSheet';

interface Props {
  person: Person;
  /** What a report is about, when it is not the person. */
  target?: ReportTarget;
}

/** Offers to report and to block. It shows nothing for oneself or a deleted account. */
export function SafetyButton({ person, target = { kind: 'person', id: person.id } }: Props) {
  const t = useTranslator();
  const me = useMe();
  const [open, setOpen] = useState(false);
  if (person.id === me.id || person.deleted) return null;
  return (
    <>
      <IconButton icon="flag-outline" label={t('safety.title')} onPress={() => setOpen(true)} />
      {open && (
        <ReportSheet withMenu target={target} person={person} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
