import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { DeleteDraftDialog } from '../DeleteDraftDialog';
import { DiscardDialog } from '../DiscardDialog';
import { ConflictNotice } from './ConflictNotice';
import { DraftButtons } from './DraftButtons';
import { BasicsCard, BudgetCard, VisibilityCard } from './FactCards';
import { NeedsCard } from './NeedsCard';
import { PublishedNotice, SaveChanges } from './SaveChanges';
import { usePlanForm, type Subject } from './usePlanForm';
import { WhenAndWhereCard } from './WhenAndWhereCard';

export function EventForm({ subject, onStartOver }: { subject: Subject; onStartOver?(): void }) {
  const { t } = useTranslation();
  const { eventId, plan, published } = subject;
  const { form, purpose, editing, remoteChanges } = usePlanForm(subject);
  const [deleting, setDeleting] = useState(false);
  const storedNeeds = editing?.needs ?? [];
  const startOver = () => {
    form.startOver();
    onStartOver?.();
  };

  const saveButtons = editing ? (
    <SaveChanges form={form} records={editing} />
  ) : (
    <DraftButtons form={form} purpose={purpose} subject={subject} />
  );
  const footer = remoteChanges.conflicts ? (
    <ConflictNotice
      conflicts={remoteChanges.conflicts}
      onCompare={remoteChanges.refreshConflicts}
      onResolve={remoteChanges.resolveConflicts}
    />
  ) : (
    saveButtons
  );
  return (
    <Screen footer={footer}>
      {form.restored && <Restored onStartOver={startOver} />}
      {editing && <PublishedNotice records={editing} />}
      {published && !editing && <Notice tone="warning" text={t('events.editor.over')} />}
      <BasicsCard control={form.control} />
      <WhenAndWhereCard form={form} />
      <BudgetCard
        control={form.control}
        lockedCurrency={
          storedNeeds.some(need => need.hasBids) ? editing?.event.currency : undefined
        }
      />
      <NeedsCard form={form} stored={storedNeeds} />
      <VisibilityCard control={form.control} />
      {plan && !published && (
        <Button
          kind="plain"
          destructive
          icon="delete-outline"
          label={t('events.deleteDraft.label')}
          onPress={() => setDeleting(true)}
        />
      )}
      {deleting && (
        <DeleteDraftDialog
          eventId={eventId}
          basePlans={form.getValues('basePlans')}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}

function Restored({ onStartOver }: { onStartOver(): void }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <Notice icon="history" text={t('events.editor.restored')}>
      <Button
        kind="outlined"
        label={t('events.editor.startOver')}
        onPress={() => setAsking(true)}
      />
      {asking && <DiscardDialog onDiscard={onStartOver} onClose={() => setAsking(false)} />}
    </Notice>
  );
}
