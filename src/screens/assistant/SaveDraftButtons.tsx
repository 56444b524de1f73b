import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NeedsDraft } from '../../../domain/model/assistant';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { MenuRow } from '../../components/Menu';
import { Sheet } from '../../components/Sheet';
import { ShowMore } from '../../components/ShowMore';
import { Text } from '../../components/Text';
import { Waiting } from '../../components/Waiting';
import { useFormat } from '../../hooks/useFormat';
import type { StackParams } from '../../navigation/params';
import type { EventRow } from '../events/list/eventRows';
import { useMyEvents } from '../events/list/useMyEvents';
import { createEventPrefill, createNeedsPrefill } from './prefill';

/** Opens the Event Editor with the needs of `draft`, on a new event or on a chosen draft event. */
export function SaveDraftButtons({ draft }: { draft: NeedsDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasNeeds = draft.needs.length > 0;

  function openEditor(params: StackParams['EventEditor']) {
    setIsPickerOpen(false);
    navigation.navigate('EventEditor', params);
  }

  const newDraftButton = (
    <Button
      label={t('assistant.draft.saveToNew')}
      disabledBecause={hasNeeds ? null : t('assistant.draft.empty')}
      onPress={() => openEditor({ prefill: createEventPrefill(draft) })}
    />
  );
  return (
    <Column gap="xs">
      {newDraftButton}
      {hasNeeds && (
        <Button
          kind="plain"
          label={t('assistant.draft.saveToExisting')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <Sheet
          title={t('assistant.picker.title')}
          footer={newDraftButton}
          onClose={() => setIsPickerOpen(false)}
        >
          <DraftEventList
            draft={draft}
            onSelect={({ id, currency }) =>
              openEditor({ eventId: id, prefill: createNeedsPrefill(draft, currency) })
            }
          />
        </Sheet>
      )}
    </Column>
  );
}

function DraftEventList({
  draft,
  onSelect,
}: {
  draft: NeedsDraft;
  onSelect(event: EventRow): void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { list } = useMyEvents('draft', null);
  if (!list.data) return <Waiting live={list} />;
  if (list.data.length === 0) return <Text colour="quiet">{t('assistant.picker.empty')}</Text>;

  const hasCaps = draft.needs.some(({ budgetCap }) => budgetCap !== null);
  const getSubtitle = ({ currency, startAt, timeZone }: EventRow) =>
    hasCaps && currency !== draft.currency
      ? t('assistant.picker.otherCurrency', { currency })
      : format.instant(startAt, 'shortDay', timeZone);
  return (
    <Column gap="none">
      {list.data.map(event => (
        <MenuRow
          key={event.id}
          icon="file-document-edit-outline"
          title={event.title}
          subtitle={getSubtitle(event)}
          onPress={() => onSelect(event)}
        />
      ))}
      <ShowMore list={list} label={t('todo.more')} />
    </Column>
  );
}
