import { Text } from 'react-native';
import { useTranslator } from '../hooks/useTranslator';
import { usePalette } from '../theme/scheme';
import { createTextStyle, memoizeStyle } from '../theme/styles';
import { STATUS_TONES, type Status } from '../theme/symbols';
import { RADIUS, SPACE, tintOf, type Tone } from '../theme/tokens';

/** Coloured text on its own tint. It keeps its contrast on a card only. Put it in a row. */
export function Pill({ label, tone }: { label: string; tone: Tone }) {
  return <Text style={getPillStyle(usePalette()[tone])}>{label}</Text>;
}

type EventOnlyStatus = 'draft' | 'open' | 'booking' | 'ended';

/** The status of a need, a bid or an engagement. */
export function StatusPill({ status }: { status: Exclude<Status, EventOnlyStatus> }) {
  const t = useTranslator();
  return <Pill label={t(`common.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

const getPillStyle = memoizeStyle((colour: string) => ({
  ...createTextStyle(colour, 'caption', 'semibold'),
  paddingHorizontal: SPACE.m,
  paddingVertical: 6,
  borderRadius: RADIUS.card,
  overflow: 'hidden',
  backgroundColor: tintOf(colour),
}));
