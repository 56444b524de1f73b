import { Image, StyleSheet, Text, View } from 'react-native';
import type { Person } from '../../domain/model/people';
import { addressOf } from '../services/api/connection';
import { usePalette } from '../theme/scheme';
import { getDiscStyle, getTextStyle } from '../theme/styles';
import { Icon } from './Icon';

const TEXT_SIZES = { 32: 'caption', 48: 'heading', 60: 'title', 96: 'display' } as const;

/** The first character of a word, unless it is punctuation. */
const INITIAL = /(?<=^|\s)[^\s&+\-–"'(<]/gu;

const getInitials = (name: string) =>
  (name.match(INITIAL) ?? []).slice(0, 2).join('').toUpperCase();

/** The initials lie under the photo, so they show while it loads and when it cannot. */
export function Avatar({ person, size = 48 }: { person: Person; size?: keyof typeof TEXT_SIZES }) {
  const palette = usePalette();
  const initials = person.deleted ? '' : getInitials(person.displayName);
  return (
    <View aria-hidden style={getDiscStyle(size, palette.secondary)}>
      {initials ? (
        <Text
          allowFontScaling={false}
          style={getTextStyle(palette.onFill, TEXT_SIZES[size], 'semibold')}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="account" size={size / 2} colour="onFill" />
      )}
      {person.avatarUrl && (
        <Image source={{ uri: addressOf(person.avatarUrl) }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
