import { useState } from 'react';
import { DAY } from '../../../domain/time';
import type { Panel } from './usePanel';

const JUMPS = [
  ['Start it now', 'start', 'The event has started.'],
  ['Let a day pass', DAY, 'A day has passed.'],
  ['Let seven days pass', 7 * DAY, 'Seven days have passed.'],
] as const;

export function TimeControls({ panel: { events, status, ask } }: { panel: Panel }) {
  const [chosen, setChosen] = useState<string>();
  const eventId = chosen ?? events[0]?.id ?? '';
  const jump = (amount: 'start' | number, done: string) => {
    setChosen(eventId);
    void ask({ run: 'time', eventId, amount }, done);
  };
  return (
    <section>
      <h2>Time, for one event</h2>
      <select aria-label="Event" value={eventId} onChange={({ target }) => setChosen(target.value)}>
        {events.map(event => (
          <option key={event.id} value={event.id}>
            {event.title} ({event.status})
          </option>
        ))}
      </select>
      <div className="line">
        {JUMPS.map(([label, amount, done]) => (
          <button key={label} disabled={!eventId} onClick={() => jump(amount, done)}>
            {label}
          </button>
        ))}
        <button onClick={() => ask({ run: 'schedule' }, 'The schedule has run.')}>
          Run the schedule
        </button>
      </div>
      <p role="status">{status || 'The schedule also runs by itself every minute.'}</p>
    </section>
  );
}
