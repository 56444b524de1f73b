import { useTranslation } from 'react-i18next';
import type { ProviderProfile, ProviderSettings } from '../../../../domain/model/providers';
import { ActionButton } from '../../../components/ActionButton';
import { Screen } from '../../../components/Screen';
import { WithService } from '../WithService';
import { ChosenDays } from './ChosenDays';
import { MonthGrid } from './MonthGrid';
import { useCalendar } from './useCalendar';
import { WorkloadSettings } from './WorkloadSettings';

export function Calendar() {
  return <WithService>{service => <ProviderCalendar service={service} />}</WithService>;
}

function ProviderCalendar({ service }: { service: ProviderProfile & ProviderSettings }) {
  const { t } = useTranslation();
  const calendar = useCalendar(service.blockedDays);
  const count = Math.max(1, calendar.changeable.length);
  const whyNot = calendar.changeable.length === 0 ? t('calendar.passed') : null;
  return (
    <Screen
      footer={
        <ActionButton
          label={
            calendar.allBlocked ? t('calendar.free', { count }) : t('calendar.block', { count })
          }
          disabledBecause={calendar.extending ? t('calendar.tapLastDay') : whyNot}
          action={calendar.toggleBlocked}
        />
      }
    >
      <MonthGrid calendar={calendar} />
      <ChosenDays calendar={calendar} />
      <WorkloadSettings paused={service.paused} capacity={service.capacity} />
    </Screen>
  );
}
