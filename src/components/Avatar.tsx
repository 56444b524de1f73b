import { Image, StyleSheet, View } from 'react-native';
import type { Person } from '../../domain/model/people';
import { addressOf } from '../services/api/connection';
import { usePalette } from '../theme/scheme';
import { getDiscStyle, getFillStyle } from '../theme/styles';
import { Icon } from './Icon';
import { Text } from './Text';

const TEXT_SIZES = { 32: 'caption', 48: 'heading', 60: 'title', 96: 'display' } as const;

function initialsOf(name: string): string {
  const initials = name.split(/\s+/).map(word => [...word][0] ?? '');
  return initials
    .filter(initial => !/[&+\-–"'(<]/.test(initial))
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

/** The initials lie under the photo, so they show while it loads and when it cannot. */
export function Avatar({ person, size = 48 }: { person: Person; size?: keyof typeof TEXT_SIZES }) {
  const initials = person.deleted ? '' : initialsOf(person.displayName);
  return (
    <View
      aria-hidden
      style={[getDiscStyle(size), getFillStyle(usePalette().secondary), styles.clipped]}
    >
      {initials ? (
        <Text size={TEXT_SIZES[size]} weight="semibold" colour="onFill" allowFontScaling={false}>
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

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
