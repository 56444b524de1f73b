import type { ReactNode } from 'react';
import { PixelRatio, Pressable, Text as NativeText, View, type ViewProps } from 'react-native';
import { themedStyles } from '../theme/scheme';
import { createTextStyle, memoizeStyle } from '../theme/styles';
import { PRESSED, RADIUS, SPACE, TOUCH_TARGET, type Palette } from '../theme/tokens';
import { Row } from './Layout';
import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** Sits at the end of the title's line. */
  aside?: ReactNode;
}

export function Card({ title, aside, children, style, ...props }: CardProps) {
  return (
    <View {...props} style={[useStyles().card, style]}>
      {title !== undefined && (
        <Row spread>
          <Text role="heading" aria-level={2} size="heading">
            {title}
          </Text>
          {aside}
        </Row>
      )}
      {children}
    </View>
  );
}

/** The least width of a title at the default text size. */
const MIN_TITLE_WIDTH = 96;

const getScaledTitleStyle = memoizeStyle((fontScale: number) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: MIN_TITLE_WIDTH * fontScale,
  gap: 2,
}));

/** For a title in a wrapping row. At large text sizes the pill after it wraps, and its words stay whole. */
export const getTitleColumnStyle = () => getScaledTitleStyle(PixelRatio.getFontScale());

interface ListCardProps {
  title: string;
  subtitle?: string;
  /** A picture above the head. */
  cover?: ReactNode;
  /** An avatar or an icon disc. */
  leading?: ReactNode;
  /** A pill or a count. */
  trailing?: ReactNode;
  onPress(): void;
  children?: ReactNode;
}

/**
 * A row of a list. All of it can be tapped, but only its head is announced as a button, so that
 * screen readers still reach the controls inside it.
 */
export function ListCard({
  title,
  subtitle,
  cover,
  leading,
  trailing,
  onPress,
  children,
}: ListCardProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="article"
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && PRESSED]}
    >
      {cover}
      <Pressable
        role="button"
        onPress={onPress}
        style={({ pressed }) => [styles.head, pressed && PRESSED]}
      >
        {leading}
        <View style={getTitleColumnStyle()}>
          <NativeText numberOfLines={2} style={styles.title}>
            {title}
          </NativeText>
          {subtitle ? (
            <NativeText numberOfLines={2} style={styles.subtitle}>
              {subtitle}
            </NativeText>
          ) : null}
        </View>
        {trailing}
      </Pressable>
      {children}
    </Pressable>
  );
}

export const createCardStyle = (palette: Palette, gap: number) => ({
  backgroundColor: palette.card,
  borderRadius: RADIUS.card,
  padding: SPACE.l,
  gap,
  boxShadow: `0 1px 3px ${palette.shadow}`,
});

const useStyles = themedStyles(palette => ({
  card: createCardStyle(palette, SPACE.m),
  row: createCardStyle(palette, SPACE.s),
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: TOUCH_TARGET,
  },
  title: createTextStyle(palette.text, 'body', 'semibold'),
  subtitle: createTextStyle(palette.quiet, 'small'),
}));
