import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/Icon';
import { clearTurns } from './conversation';

export function ClearChatButton() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="broom"
        label={t('assistant.clear.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="broom"
          destructive
          worksOffline
          title={t('assistant.clear.title')}
          consequence={t('assistant.clear.consequence')}
          confirmLabel={t('assistant.clear.label')}
          onConfirm={clearTurns}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
