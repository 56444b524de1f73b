import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import type { Person } from '../../../domain/model/people';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { PRESSED, SPACE, TOUCH_TARGET } from '../../theme/tokens';

/** The back and report buttons with their margins. */
const HEADER_BUTTONS_WIDTH = 3 * TOUCH_TARGET;

/** The other party's avatar and name, as a link to their profile. */
export function ChatTitle({ person }: { person: Person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const maxWidth = useWindowDimensions().width - HEADER_BUTTONS_WIDTH;
  return (
    <Pressable
      role="button"
      accessibilityHint={t('common.viewProfile')}
      disabled={person.deleted}
      onPress={() => navigation.navigate('Profile', { userId: person.id })}
      style={({ pressed }) => [styles.title, { maxWidth }, pressed && PRESSED]}
    >
      <Avatar person={person} size={32} />
      <Text size="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {format.name(person)}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, minHeight: TOUCH_TARGET },
});
