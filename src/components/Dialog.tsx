import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../hooks/useAction';
import { useScaledHeight } from '../hooks/useScaledHeight';
import { useTranslator } from '../hooks/useTranslator';
import { themedStyles } from '../theme/scheme';
import type { IconName } from '../theme/symbols';
import { RADIUS, SPACE } from '../theme/tokens';
import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { IconDisc } from './Icon';
import { Column } from './Layout';
import { RefusalNotice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** In a shorter window, pinned buttons would hide the amounts, so they scroll with the content. */
const MIN_HEIGHT_FOR_PINNED_BUTTONS = 600;

interface Props {
  icon: IconName;
  title: string;
  /** What will happen, with any amounts. */
  consequence: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Leaves only the confirm button, for a dialog with nothing to decide. */
  isInformational?: boolean;
  destructive?: boolean;
  worksOffline?: boolean;
  /** The dialog closes when this succeeds, and shows the reason when it fails. */
  onConfirm(): unknown;
  onClose(): void;
  children?: ReactNode;
}

/** Asks before something that matters. Open while it is mounted. */
export function Dialog({
  icon,
  title,
  consequence,
  destructive,
  onClose,
  children,
  ...props
}: Props) {
  const t = useTranslator();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isCompact = useScaledHeight() < MIN_HEIGHT_FOR_PINNED_BUTTONS;
  const confirm = useAction(async () => {
    await props.onConfirm();
    onClose();
  });
  const dismiss = () => confirm.busy || onClose();
  const buttons = (
    <Column>
      <RefusalNotice refusal={confirm.refusal} />
      <Button
        label={props.confirmLabel}
        destructive={destructive}
        needsConnection={!props.worksOffline}
        busy={confirm.busy}
        onPress={confirm.run}
      />
      {!props.isInformational && (
        <Button kind="outlined" label={props.cancelLabel ?? t('common.notNow')} onPress={dismiss} />
      )}
    </Column>
  );
  return (
    <Overlay label={title} position="center" onClose={dismiss}>
      <View style={[styles.dialog, { marginBottom: Math.max(bottom, SPACE.l) }]}>
        <FormScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={isCompact ? styles.compactContent : styles.content}
        >
          <Column centred>
            {!isCompact && (
              <IconDisc name={icon} size={64} tone={destructive ? 'error' : 'primary'} />
            )}
            <Text role="heading" aria-level={2} size="lead" centred>
              {title}
            </Text>
            <Text colour="quiet" centred>
              {consequence}
            </Text>
          </Column>
          {children}
          {isCompact && buttons}
        </FormScrollView>
        {!isCompact && <View style={styles.footer}>{buttons}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(palette => ({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '90%',
    maxWidth: 400,
    borderRadius: RADIUS.dialog,
    backgroundColor: palette.card,
  },
  content: { padding: SPACE.xl, paddingBottom: SPACE.xs, gap: SPACE.l },
  compactContent: { padding: SPACE.l, gap: SPACE.l },
  footer: { padding: SPACE.xl, paddingTop: SPACE.m },
}));
