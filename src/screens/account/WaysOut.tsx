import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { useParcels } from '../../hooks/useParcels';
import { useOutbox } from '../../store/outbox';
import { signOut } from '../../store/session';

/** Signing out and deleting the account, which are open to an account in any state. */
export function WaysOut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  return (
    <MenuGroup>
      <MenuRow icon="logout" title={t('auth.signOut')} onPress={() => setAsking(true)} />
      <MenuRow
        icon="delete-outline"
        destructive
        title={t('account.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      {asking && <SignOutDialog onClose={() => setAsking(false)} />}
    </MenuGroup>
  );
}

function SignOutDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const saves = useParcels('saveDraft');
  const drafts = new Set(saves.map(({ input }) => input.eventId)).size;
  const writes = useOutbox(({ parcels }) => parcels.length) - saves.length;
  const losses = [
    drafts > 0 && t('settings.signOut.drafts', { count: drafts }),
    writes > 0 && t('settings.signOut.writes', { count: writes }),
  ].filter(Boolean);
  const losesWork = losses.length > 0;
  return (
    <Dialog
      icon="logout"
      title={t('settings.signOut.question')}
      consequence={t('settings.signOut.consequence')}
      confirmLabel={t(losesWork ? 'settings.signOut.anyway' : 'auth.signOut')}
      destructive={losesWork}
      worksOffline
      onConfirm={signOut}
      onClose={onClose}
    >
      {losesWork && (
        <Notice
          tone="warning"
          title={t('settings.signOut.unsyncedTitle')}
          text={[...losses, t('settings.signOut.advice')].join(' ')}
        />
      )}
    </Dialog>
  );
}
