import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EVENT_LIMITS } from '../../../domain/actions/events';
import type { DraftedNeed, NeedsDraft } from '../../../domain/model/assistant';
import type { Category } from '../../../domain/roles';
import { Card } from '../../components/Card';
import { Fact, Figure } from '../../components/Fact';
import { Column, Divider } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { AddNeedTile } from '../events/editor/AddNeedTile';
import { setDraft } from './conversation';
import { DraftedNeedRow } from './DraftedNeedRow';
import { NeedSheet } from './NeedSheet';
import { SaveDraftButtons } from './SaveDraftButtons';

/** A drafted needs list that the user edits in the chat. */
export function DraftCard({ turnId, draft }: { turnId: string; draft: NeedsDraft }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [editedNeed, setEditedNeed] = useState<DraftedNeed>();
  const { title, guestCount, budget, currency, needs } = draft;

  const setNeeds = (updated: DraftedNeed[]) => setDraft(turnId, { ...draft, needs: updated });
  const addNeed = (category: Category) =>
    setEditedNeed({ serviceId: null, category, note: '', budgetCap: null });
  function saveNeed(original: DraftedNeed, updated: DraftedNeed) {
    if (needs.includes(original)) setNeeds(needs.map(need => (need === original ? updated : need)));
    else setNeeds([...needs, updated]);
  }

  return (
    <Card title={title || t('assistant.draft.title')}>
      {guestCount !== null && (
        <Fact icon="account-group-outline">{format.guestCount(guestCount)}</Fact>
      )}
      {budget !== null && (
        <Fact icon="wallet-outline">
          {t('events.detail.budget', { amount: format.money(budget, currency) })}
        </Fact>
      )}
      <Divider />
      <Column role="list" gap="xs">
        {needs.map((need, index) => (
          <DraftedNeedRow
            key={index}
            need={need}
            currency={currency}
            onEdit={() => setEditedNeed(need)}
            onRemove={() => setNeeds(needs.filter(other => other !== need))}
          />
        ))}
      </Column>
      {needs.length < EVENT_LIMITS.needs ? (
        <AddNeedTile onAdd={addNeed} />
      ) : (
        <Notice text={t('events.editor.needsFull', { limit: EVENT_LIMITS.needs })} />
      )}
      <CapTotal draft={draft} />
      <SaveDraftButtons draft={draft} />
      {editedNeed && (
        <NeedSheet
          storageKey={`assistant/need/${turnId}/${editedNeed.category}/${editedNeed.note}`}
          need={editedNeed}
          currency={currency}
          onSave={updated => saveNeed(editedNeed, updated)}
          onClose={() => setEditedNeed(undefined)}
        />
      )}
    </Card>
  );
}

function CapTotal({ draft: { needs, budget, currency } }: { draft: NeedsDraft }) {
  const { t } = useTranslation();
  const format = useFormat();
  const total = needs.reduce((sum, { budgetCap }) => sum + (budgetCap ?? 0), 0);
  if (total === 0) return null;
  return (
    <>
      <Figure strong label={t('assistant.draft.capTotal')} value={format.money(total, currency)} />
      {budget !== null && total > budget && (
        <Notice
          tone="warning"
          text={t('payments.event.over', { amount: format.money(total - budget, currency) })}
        />
      )}
    </>
  );
}
