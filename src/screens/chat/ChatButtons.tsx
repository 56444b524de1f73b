import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import type { Person } from '../../../domain/model/people';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Layout';
import { SafetyButton } from '../../components/safety/SafetyButton';
import { PRESSED, SPACE } from '../../theme/tokens';

/** The header's way to the other person's profile, and to reporting or blocking them. */
export function ChatButtons({ person }: { person: Person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (person.deleted) return null;
  return (
    <Row gap="none">
      <Pressable
        role="button"
        aria-label={t('common.viewProfile')}
        onPress={() => navigation.navigate('Profile', { userId: person.id })}
        style={({ pressed }) => [styles.target, pressed && PRESSED]}
      >
        <Avatar person={person} size={32} />
      </Pressable>
      <SafetyButton person={person} />
    </Row>
  );
}

const styles = StyleSheet.create({ target: { padding: SPACE.s } });
