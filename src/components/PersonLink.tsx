import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Person } from '../../domain/model/people';
import { useFormat } from '../hooks/useFormat';
import { useTranslator } from '../hooks/useTranslator';
import { PRESSED } from '../theme/tokens';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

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
  const row = (
    <Row gap="m">
      <Avatar person={person} size={size} />
      <Column gap="none" fill>
        <Text weight="semibold">{format.name(person)}</Text>
        {children}
      </Column>
      {!person.deleted && <Icon name="chevron-right" size={24} />}
    </Row>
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
