import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslator } from '../hooks/useTranslator';
import { themedStyles } from '../theme/scheme';
import { RADIUS, SPACE } from '../theme/tokens';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './Icon';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
}

/** A panel at the bottom of the screen, open while it is mounted. */
export function Sheet({ title, onClose, children, footer }: Props) {
  const t = useTranslator();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} position="flex-end" onClose={onClose}>
      <View style={[styles.sheet, { paddingBottom: Math.max(bottom, SPACE.l) }]}>
        <Row style={styles.head}>
          <Text role="heading" aria-level={2} size="heading" fill>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
        {footer ? <Column style={styles.footer}>{footer}</Column> : null}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(palette => ({
  sheet: {
    flexShrink: 1,
    backgroundColor: palette.card,
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
  },
  head: { paddingLeft: SPACE.l, paddingRight: SPACE.xs, paddingVertical: SPACE.s },
  content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.xs, gap: SPACE.m },
  footer: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
}));
