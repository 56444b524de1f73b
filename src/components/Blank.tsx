import { StyleSheet, View } from 'react-native';
import { useScaledHeight } from '../hooks/useScaledHeight';
import type { IconName } from '../theme/symbols';
import { SPACE } from '../theme/tokens';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Column } from './Layout';
import { Pennants } from './Pennants';
import { Text } from './Text';

/** In a shorter window the pennants push the action out of view. */
const MIN_HEIGHT_FOR_PENNANTS = 700;

interface Props {
  icon: IconName;
  title: string;
  help: string;
  action?: { label: string; onPress(): void };
  /** Draws the icon in the error colour, without the pennants. */
  isError?: boolean;
}

/** What stands where there is nothing to show: a drawing, what to expect and what to do next. */
export function Blank({ icon, title, help, action, isError }: Props) {
  const hasPennants = useScaledHeight() >= MIN_HEIGHT_FOR_PENNANTS && !isError;
  return (
    <View style={styles.blank}>
      <Column centred gap="xs">
        {hasPennants && <Pennants width={148} />}
        <IconDisc name={icon} size={72} tone={isError ? 'error' : 'primary'} />
      </Column>
      <Column centred>
        <Text role="heading" aria-level={2} size="lead" centred>
          {title}
        </Text>
        <Text colour="quiet" centred>
          {help}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.l,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xl,
  },
});
