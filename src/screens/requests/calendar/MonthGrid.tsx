import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
// The package's index also brings its agenda, timeline and list views, which Metro would keep.
import Grid, { type CalendarProps } from 'react-native-calendars/src/calendar';
import { Card } from '../../../components/Card';
import { Icon, IconButton } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { themedStyles } from '../../../theme/scheme';
import { PRESSED, RADIUS, SPACE, TOUCH_TARGET } from '../../../theme/tokens';
import type { CalendarState } from './useCalendar';

const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const SIGNS = {
  booked: { name: 'circle', colour: 'secondary' },
  blocked: { name: 'close-thick', colour: 'error' },
} as const;

/** Hermes has no week data, so these are the English- and Spanish-speaking regions that start on Sunday. */
const STARTS_ON_SUNDAY = /-(US|CA|IN|PH|ZA|MX|CO|PE|VE|GT|HN|NI|PA|PR|PY|SV|DO)\b/;
const firstWeekday = (locale: string) => (STARTS_ON_SUNDAY.test(locale) ? 0 : 1);

export function MonthGrid({ calendar }: { calendar: CalendarState }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { month, today } = calendar;

  function markingOf(day: string): CalendarProps['marking'] {
    const [booked, blocked] = [calendar.bookedDays.has(day), calendar.blockedDays.includes(day)];
    const words = [
      format.instant(Date.parse(day), 'day', 'UTC'),
      day === today && t('calendar.today'),
      booked && t('calendar.signs.booked'),
      blocked && t('calendar.signs.blocked'),
    ];
    return {
      marked: booked,
      inactive: blocked,
      disabled: day < today,
      today: day === today,
      selected: day >= calendar.first && day <= calendar.last,
      accessibilityLabel: words.filter(Boolean).join(', '),
    };
  }

  return (
    <Card style={styles.card}>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previous')}
          onPress={() => calendar.turnMonth(-1)}
        />
        <Text role="heading" aria-level={2} aria-live="polite" size="heading" centred fill>
          {format.instant(Date.parse(`${month}-01`), 'month', 'UTC')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.next')}
          onPress={() => calendar.turnMonth(1)}
        />
      </Row>
      <Grid
        key={month}
        current={`${month}-01`}
        firstDay={firstWeekday(format.locale)}
        hideExtraDays
        theme={GRID_THEME}
        customHeader={Weekdays}
        dayComponent={Day}
        markedDates={Object.fromEntries(calendar.days.map(day => [day, markingOf(day)!]))}
        onDayPress={({ dateString }) => calendar.choose(dateString)}
      />
      <Row wrap gap="l" style={styles.legend}>
        {(['booked', 'blocked'] as const).map(sign => (
          <Row key={sign} gap="xs">
            <Icon {...SIGNS[sign]} size={10} />
            <Text size="caption" colour="quiet">
              {t(`calendar.signs.${sign}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

function Weekdays() {
  const { locale } = useFormat();
  const names = new Intl.DateTimeFormat(locale, { weekday: 'short', timeZone: 'UTC' });
  // The year 2023 began on a Sunday.
  const week = [1, 2, 3, 4, 5, 6, 7].map(date => Date.UTC(2023, 0, date + firstWeekday(locale)));
  return (
    <Row aria-hidden gap="none" style={useStyles().weekdays}>
      {week.map(day => (
        <Text
          key={day}
          size="caption"
          colour="quiet"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          centred
          fill
        >
          {names.format(day)}
        </Text>
      ))}
    </Row>
  );
}

function Day({
  date,
  marking = {},
  onPress,
}: Pick<CalendarProps, 'marking' | 'onPress'> & { date?: DateData }) {
  const styles = useStyles();
  const { selected, today, marked: booked, inactive: blocked, disabled: past } = marking;
  const ink = selected ? ({ colour: 'onFill' } as const) : undefined;
  return (
    <Pressable
      role="checkbox"
      aria-checked={selected}
      aria-label={marking.accessibilityLabel}
      onPress={() => onPress?.(date)}
      style={({ pressed }) => [
        styles.day,
        today && styles.today,
        selected && styles.selected,
        pressed && PRESSED,
      ]}
    >
      <Text
        weight={booked || today ? 'bold' : 'regular'}
        colour={past || blocked ? 'quiet' : 'text'}
        {...ink}
        maxFontSizeMultiplier={1.5}
        style={blocked && styles.struck}
      >
        {date?.day}
      </Text>
      <View style={styles.signs}>
        {booked && <Icon {...SIGNS.booked} {...ink} size={10} />}
        {blocked && <Icon {...SIGNS.blocked} {...ink} size={10} />}
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles(palette => ({
  card: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs, gap: SPACE.xs },
  weekdays: { marginBottom: SPACE.xs },
  legend: { justifyContent: 'center' },
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingTop: SPACE.s,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: palette.card,
  },
  today: { borderColor: palette.primary },
  selected: { backgroundColor: palette.primary },
  struck: { textDecorationLine: 'line-through' },
  signs: { flexDirection: 'row', height: 12 },
}));
