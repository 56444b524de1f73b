import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../components/Screen';
import type { ScreenProps } from '../../../navigation/params';
import { newId } from '../../../services/api/call';
import { formKeyOf } from '../draftQueue';
import { EventForm } from './EventForm';
import { findUnfinishedEventId, getNewEventFormKey } from './newEventForm';
import { useOpeningPlan } from './useOpeningPlan';
import type { Subject } from './usePlanForm';

type Prefilled = Pick<Subject, 'prefill'>;

export function EventEditor({ route: { params } }: ScreenProps<'EventEditor'>) {
  const { eventId, prefill } = params ?? {};
  return eventId ? (
    <SavedEvent key={eventId} eventId={eventId} prefill={prefill} />
  ) : (
    <NewEvent prefill={prefill} />
  );
}

/** Its id is remembered with its text, so publishing again after a restart makes no second event. */
function NewEvent({ prefill }: Prefilled) {
  const [eventId, setEventId] = useState(() =>
    prefill ? newId() : (findUnfinishedEventId() ?? newId()),
  );
  return (
    <EventForm
      key={eventId}
      subject={{ eventId, formKey: getNewEventFormKey(eventId), basePlans: [], prefill }}
      onStartOver={() => setEventId(newId())}
    />
  );
}

function SavedEvent({ eventId, prefill }: Prefilled & { eventId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { opening, ...records } = useOpeningPlan(eventId);
  useLayoutEffect(() => navigation.setOptions({ title: t('events.editEvent') }), [navigation, t]);
  return (
    <Loaded live={opening}>
      {openingPlan => (
        <EventForm
          subject={{ eventId, formKey: formKeyOf(eventId), prefill, ...openingPlan, ...records }}
        />
      )}
    </Loaded>
  );
}
