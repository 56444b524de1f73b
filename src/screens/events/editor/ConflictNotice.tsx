import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ConflictSheet } from './ConflictSheet';
import type { Conflicts, Resolutions } from './mergeValues';

interface Props {
  conflicts: Conflicts;
  onCompare(): void;
  onResolve(resolutions: Resolutions): void;
}

/** Replaces the form's save buttons until `conflicts` are resolved. */
export function ConflictNotice({ conflicts, onCompare, onResolve }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const openSheet = () => {
    Keyboard.dismiss();
    onCompare();
    setSheetOpen(true);
  };
  return (
    <>
      <Notice tone="warning" text={t('events.conflict.notice')} />
      <Button label={t('events.conflict.compare')} onPress={openSheet} />
      {isSheetOpen && (
        <ConflictSheet
          conflicts={conflicts}
          onResolve={onResolve}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
