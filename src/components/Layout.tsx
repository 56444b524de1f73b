import { StyleSheet, View, type ViewProps } from 'react-native';
import { themedStyles } from '../theme/scheme';
import { SPREAD_ROW } from '../theme/styles';
import { SPACE } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof gaps;
  /** Takes the room that is left in its parent. */
  fill?: boolean;
}

export function Column({
  gap = 's',
  fill,
  centred,
  style,
  ...props
}: Props & { centred?: boolean }) {
  return (
    <View {...props} style={[gaps[gap], fill && styles.fill, centred && styles.centred, style]} />
  );
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Pushes the children to the two ends, and wraps them if they do not fit. */
  spread?: boolean;
  /** Aligns the children's tops rather than their middles. */
  top?: boolean;
}

export function Row({ gap = 's', fill, wrap, spread, top, style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        spread ? SPREAD_ROW : styles.row,
        gaps[gap],
        fill && styles.fill,
        wrap && styles.wrap,
        top && styles.top,
        style,
      ]}
    />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const gaps = StyleSheet.create({
  none: { gap: 0 },
  xs: { gap: SPACE.xs },
  s: { gap: SPACE.s },
  m: { gap: SPACE.m },
  l: { gap: SPACE.l },
  xl: { gap: SPACE.xl },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  centred: { alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});

const useStyles = themedStyles(palette => ({
  divider: { height: 1, backgroundColor: palette.border },
}));
