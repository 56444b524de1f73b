import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../components/Screen';
import type { ScreenProps } from '../../../navigation/params';
import { newId } from '../../../services/api/call';
import { useRemembered } from '../../../store/remembered';
import { formKeyOf } from '../draftQueue';
import { EventForm } from './EventForm';
import { useOpeningPlan } from './useOpeningPlan';
import type { Subject } from './usePlanForm';

const NEW_FORM = 'newEvent/';

type Prefilled = Pick<Subject, 'prefill'>;

export function EventEditor({ route: { params } }: ScreenProps<'EventEditor'>) {
  const { eventId, prefill } = params ?? {};
  return eventId ? (
    <SavedEvent key={eventId} eventId={eventId} prefill={prefill} />
  ) : (
    <NewEvent prefill={prefill} />
  );
}

/** The id of the latest new event that was left half typed. */
function unfinishedId() {
  const keys = Object.entries(useRemembered.getState()).flatMap(([key, values]) =>
    values && key.startsWith(NEW_FORM) ? [key] : [],
  );
  return keys.at(-1)?.slice(NEW_FORM.length);
}

/** Its id is remembered with its text, so publishing again after a restart makes no second event. */
function NewEvent({ prefill }: Prefilled) {
  const [eventId, setEventId] = useState(() => (prefill ? newId() : (unfinishedId() ?? newId())));
  return (
    <EventForm
      key={eventId}
      subject={{ eventId, formKey: NEW_FORM + eventId, prefill }}
      onStartOver={() => setEventId(newId())}
    />
  );
}

function SavedEvent({ eventId, prefill }: Prefilled & { eventId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { opening, published } = useOpeningPlan(eventId);
  useLayoutEffect(() => navigation.setOptions({ title: t('events.editEvent') }), [navigation, t]);
  return (
    <Loaded live={opening}>
      {plan => (
        <EventForm subject={{ eventId, formKey: formKeyOf(eventId), plan, published, prefill }} />
      )}
    </Loaded>
  );
}
