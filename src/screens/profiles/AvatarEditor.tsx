import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { RefusalNotice } from '../../components/Notice';
import { useMe } from '../../hooks/useMe';
import { useOnline } from '../../store/network';
import { useAvatarEditor } from './useAvatarEditor';

/** The signed-in person's picture. A change is saved at once, apart from any form around it. */
export function AvatarEditor() {
  const { t } = useTranslation();
  const me = useMe();
  const online = useOnline();
  const { busy, refusal, choose, remove, retry } = useAvatarEditor();
  return (
    <Column gap="m">
      <Row gap="l">
        <Avatar person={me} size={96} />
        <Column gap="none" fill>
          <Button
            kind="outlined"
            label={t(me.avatarUrl ? 'profiles.avatar.change' : 'profiles.avatar.add')}
            needsConnection
            busy={busy}
            onPress={choose}
          />
          {me.avatarUrl && online && !busy && (
            <Button kind="plain" destructive label={t('profiles.avatar.remove')} onPress={remove} />
          )}
        </Column>
      </Row>
      <RefusalNotice refusal={refusal} onRetry={retry} />
    </Column>
  );
}
