import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { Person } from '../../domain/model/people';
import { useFormat } from '../hooks/useFormat';
import { useTranslator } from '../hooks/useTranslator';
import { usePalette } from '../theme/scheme';
import { getTextStyle } from '../theme/styles';
import { PRESSED, SPACE } from '../theme/tokens';
import { Avatar } from './Avatar';
import { renderGlyph } from './Icon';

/** A person's avatar and name, leading to their profile. Children go under the name. */
export function PersonLink({
  person,
  size,
  children,
}: {
  person: Person;
  size?: 48 | 60;
  children?: ReactNode;
}) {
  const t = useTranslator();
  const navigation = useNavigation();
  const format = useFormat();
  const palette = usePalette();
  const row = (
    <View style={styles.row}>
      <Avatar person={person} size={size} />
      <View style={styles.details}>
        <Text style={getTextStyle(palette.text, 'body', 'semibold')}>{format.name(person)}</Text>
        {children}
      </View>
      {!person.deleted && renderGlyph('chevron-right', palette.quiet, 24)}
    </View>
  );
  if (person.deleted) return row;
  return (
    <Pressable
      role="button"
      accessibilityHint={t('common.viewProfile')}
      onPress={() => navigation.navigate('Profile', { userId: person.id })}
      style={({ pressed }) => pressed && PRESSED}
    >
      {row}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  details: { flex: 1 },
});
