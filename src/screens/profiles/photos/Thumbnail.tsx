import { memo } from 'react';
import { Image, Pressable, StyleSheet } from 'react-native';
import type { Photo } from '../../../../domain/model/photos';
import { addressOf } from '../../../services/api/connection';
import { themedStyles } from '../../../theme/scheme';
import { PRESSED, SPACE } from '../../../theme/tokens';

interface Props {
  photo: Photo;
  label: string;
  onOpen(photoId: string): void;
}

/** A square that shares its row equally with the others. */
export const Thumbnail = memo(function Thumbnail({ photo, label, onOpen }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onOpen(photo.id)}
      style={({ pressed }) => [styles.tile, pressed && PRESSED]}
    >
      <Image source={{ uri: addressOf(photo.thumbnailUrl) }} style={StyleSheet.absoluteFill} />
    </Pressable>
  );
});

const useStyles = themedStyles(palette => ({
  tile: {
    flex: 1,
    aspectRatio: 1,
    borderRadius: SPACE.s,
    overflow: 'hidden',
    backgroundColor: palette.border,
  },
}));
