import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countDaysBetween } from '../../../domain/days';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { getDeviceTimeZone } from '../../i18n/locale';
import { SPACE } from '../../theme/tokens';

const RECENT_DAYS = ['chat.today', 'chat.yesterday'] as const;

export function DayHeading({ at }: { at: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const recent = RECENT_DAYS[countDaysBetween(at, useNow(), getDeviceTimeZone())];
  return (
    <Text
      role="heading"
      aria-level={2}
      size="caption"
      weight="semibold"
      colour="quiet"
      centred
      style={styles.day}
    >
      {recent ? t(recent) : format.instant(at, 'day')}
    </Text>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: SPACE.s } });
