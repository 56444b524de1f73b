import { onCall } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import type { Backend } from '../../functions/src/core/backend';
import { rowsOf } from '../../functions/src/core/database';
import { mailOutbox, smsOutbox } from './localAdapters';
import { bringForward } from './timeTravel';

const SHOWN = 20;

export type PanelCommand =
  { run: 'nothing' | 'schedule' } | { run: 'time'; eventId: string; amount: 'start' | number };
export type PanelState = Awaited<ReturnType<typeof stateOf>>;

async function stateOf({ db }: Backend) {
  const [mail, sms, events] = await Promise.all([
    rowsOf(mailOutbox(db).orderBy('sentAt', 'desc').limit(SHOWN)),
    rowsOf(smsOutbox(db).orderBy('sentAt', 'desc').limit(SHOWN)),
    rowsOf(db.all('events').orderBy('createdAt', 'desc').limit(SHOWN)),
  ]);
  return { mail, sms, events: events.filter(({ status }) => status !== 'draft') };
}

/** Does what the dev panel asks, and answers with what it shows. */
export function panelFunctions(backend: Backend, schedule: ScheduleFunction) {
  return {
    localPanel: onCall<PanelCommand>(async ({ data }) => {
      // The emulator never fires a schedule by itself.
      if (data.run === 'schedule') await schedule.run({ scheduleTime: new Date().toISOString() });
      if (data.run === 'time') await bringForward(backend, data.eventId, data.amount);
      return stateOf(backend);
    }),
  };
}
