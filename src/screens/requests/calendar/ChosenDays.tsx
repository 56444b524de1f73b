import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Engagement } from '../../../../domain/model/engagements';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chips';
import { Fact } from '../../../components/Fact';
import { MenuRow } from '../../../components/Menu';
import { StaleNotice } from '../../../components/Waiting';
import { useFormat } from '../../../hooks/useFormat';
import { CATEGORY_ICONS } from '../../../theme/symbols';
import type { CalendarState } from './useCalendar';

/** What is booked or blocked on the chosen day or days. */
export function ChosenDays({ calendar }: { calendar: CalendarState }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { first, last, chosenBookings } = calendar;
  const title =
    first === last
      ? format.instant(Date.parse(first), 'day', 'UTC')
      : [first, last].map(day => format.instant(Date.parse(day), 'shortDay', 'UTC')).join(' – ');
  const several = (
    <Chip
      role="checkbox"
      label={t('calendar.several')}
      selected={calendar.extending}
      onPress={calendar.toggleExtending}
    />
  );
  return (
    <Card title={title} aside={first === last && several}>
      <StaleNotice live={calendar.bookings} />
      {calendar.allBlocked && (
        <Fact icon="calendar-remove-outline" tone="error">
          {t('calendar.blockedHelp')}
        </Fact>
      )}
      {chosenBookings?.length === 0 && (
        <Fact icon="calendar-blank-outline" tone="quiet">
          {t('calendar.noBookings')}
        </Fact>
      )}
      {chosenBookings?.map(booking => (
        <BookingLine key={booking.id} booking={booking} />
      ))}
    </Card>
  );
}

function BookingLine({
  booking: { id, event, category, status, reconfirmFrom },
}: {
  booking: Engagement;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const state = reconfirmFrom ? t('calendar.toReconfirm') : t(`common.statuses.${status}`);
  return (
    <MenuRow
      icon={CATEGORY_ICONS[category]}
      title={event.title}
      subtitle={`${format.when(event)}\n${state}`}
      onPress={() => navigation.navigate('EngagementDetail', { engagementId: id })}
    />
  );
}
