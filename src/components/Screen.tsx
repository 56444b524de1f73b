import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { createContext, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Live } from '../hooks/useLive';
import { useTranslator } from '../hooks/useTranslator';
import { useOnline } from '../store/network';
import { themedStyles } from '../theme/scheme';
import { SPACE } from '../theme/tokens';
import { Blank } from './Blank';
import { FormScrollView } from './FormScrollView';
import { Icon } from './Icon';
import { Text } from './Text';
import { StaleNotice, Waiting } from './Waiting';

interface Props {
  children: ReactNode;
  /** Pinned to the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** For a child that scrolls by itself, such as a list. */
  fixed?: boolean;
}

const LoadedFrom = createContext<Live<unknown> | null>(null);

/** The frame of every screen: page, offline banner, safe areas and room for the keyboard. */
export function Screen({ children, footer, fixed }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const live = useContext(LoadedFrom);
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const bottom = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  // The keyboard covers the bottom inset, so that padding may slide under it.
  const keyboardOverlap = Math.max(bottom - SPACE.m, 0);
  const safeArea = {
    paddingTop: headerHeight ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - keyboardOverlap}
      style={[styles.page, safeArea]}
    >
      <OfflineBanner />
      {fixed ? (
        <View style={styles.page}>{children}</View>
      ) : (
        <FormScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {live && <StaleNotice live={live} />}
          {children}
        </FormScrollView>
      )}
      {footer ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="always"
          scrollsToTop={false}
          style={styles.footer}
          contentContainerStyle={[
            styles.footerContent,
            { paddingBottom: Math.max(bottom, SPACE.m) },
          ]}
        >
          {footer}
        </ScrollView>
      ) : (
        <View style={{ height: bottom }} />
      )}
    </KeyboardAvoidingView>
  );
}

interface LoadedProps<Data> {
  live: Live<Data | null>;
  /** What to say when the thing no longer exists. */
  gone?: { title: string; help: string };
  children(data: Data): ReactNode;
}

/** Stands in for a detail screen while its subject is loading, failed, unsaved offline or gone. */
export function Loaded<Data>({ live, gone, children }: LoadedProps<Data>) {
  const t = useTranslator();
  if (live.data === undefined)
    return (
      <Screen>
        <Waiting live={live} />
      </Screen>
    );
  if (live.data === null) {
    return (
      <Screen>
        <Blank
          icon="magnify-remove-outline"
          title={t('common.gone.title')}
          help={t('common.gone.help')}
          {...gone}
        />
      </Screen>
    );
  }
  return <LoadedFrom value={live}>{children(live.data)}</LoadedFrom>;
}

function OfflineBanner() {
  const t = useTranslator();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} colour="onFill" />
      <Text size="caption" weight="semibold" colour="onFill">
        {t('common.offlineBanner')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1, padding: SPACE.l, gap: SPACE.m },
  // A notice in large text can make the footer taller than the screen.
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '60%',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  footerContent: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
  banner: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACE.s,
    padding: SPACE.s,
    backgroundColor: palette.warning,
  },
}));
