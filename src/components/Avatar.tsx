import { Image, StyleSheet, View } from 'react-native';
import type { Person } from '../../domain/model/people';
import { addressOf } from '../services/api/connection';
import { themedStyles } from '../theme/scheme';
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
    <View aria-hidden style={[useStyles().disc, sizes[size]]}>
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

const sizes = StyleSheet.create({
  32: { width: 32, height: 32, borderRadius: 16 },
  48: { width: 48, height: 48, borderRadius: 24 },
  60: { width: 60, height: 60, borderRadius: 30 },
  96: { width: 96, height: 96, borderRadius: 48 },
});

const useStyles = themedStyles(palette => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.secondary,
  },
}));
