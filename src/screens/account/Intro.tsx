import { StyleSheet } from 'react-native';
import { IconDisc } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { IconName } from '../../theme/symbols';
import { SPACE, type Tone } from '../../theme/tokens';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  help: string;
}

/** Heads a screen that does one thing. */
export function Intro({ icon, tone, title, help }: Props) {
  return (
    <Column centred style={styles.intro}>
      <IconDisc name={icon} tone={tone} size={64} />
      <Text role="heading" aria-level={2} size="lead" centred>
        {title}
      </Text>
      <Text colour="quiet" centred>
        {help}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { padding: SPACE.s } });
