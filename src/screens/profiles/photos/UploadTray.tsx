import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import type { RefusalCode } from '../../../../domain/refusals';
import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Meter } from '../../../components/Meter';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { Action } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { usePalette } from '../../../theme/scheme';
import { CONTROL_HEIGHT, SPACE } from '../../../theme/tokens';
import { discardUploads, retryUploads, useUploads, type FailedUpload } from './uploads';

const FINAL: RefusalCode[] = [
  'not_a_picture',
  'picture_too_large',
  'too_many_pixels',
  'album_gone',
];

/** The foot of one's own profile: uploads under way, then any that failed, then the way to add more. */
export function UploadTray({ addPhotos }: { addPhotos: Action }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { waiting, failed, added } = useUploads();
  const [sending] = waiting;
  if (sending) {
    const total = added + waiting.length;
    const label = t('profiles.uploads.progress', { number: added + 1, total });
    return (
      <Row gap="m">
        <Image source={{ uri: sending.file.uri }} style={styles.preview} />
        <Column fill>
          <Text size="small" weight="medium">
            {label}
          </Text>
          <Meter label={label} share={(added + 0.5) / total} />
        </Column>
        <ActivityIndicator aria-hidden color={palette.primary} />
      </Row>
    );
  }
  if (failed[0]) return <Failures first={failed[0]} failed={failed} />;
  return (
    <ActionButton icon="image-plus-outline" label={t('profiles.photos.add')} action={addPhotos} />
  );
}

/** Deals with one reason at a time, so the tray never grows over the page. */
function Failures({ first: { refusal }, failed }: { first: FailedUpload; failed: FailedUpload[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const alike = failed.filter(upload => upload.refusal.code === refusal.code);
  return (
    <Notice
      tone="error"
      title={t('profiles.uploads.failed', { count: alike.length })}
      text={format.refusal(refusal)}
    >
      <Row wrap top>
        <Button
          compact
          kind="outlined"
          label={t('profiles.uploads.dismiss')}
          onPress={() => discardUploads(alike)}
        />
        {!FINAL.includes(refusal.code) && (
          <Button
            compact
            needsConnection
            label={t('common.retry')}
            onPress={() => retryUploads(alike)}
          />
        )}
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({
  preview: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, borderRadius: SPACE.s },
});
