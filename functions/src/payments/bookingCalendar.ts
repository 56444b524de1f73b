import { createEvent, type EventStatus } from 'ics';
import { bookingSummary, type Reader } from '../../../domain/bookingSummary';
import type { Engagement } from '../../../domain/model/engagements';
import { stepTime } from '../../../domain/workflow';

function statusOf(engagement: Engagement): EventStatus {
  if (engagement.status === 'cancelled') return 'CANCELLED';
  return stepTime(engagement, 'confirmed') && !engagement.reconfirmFrom ? 'CONFIRMED' : 'TENTATIVE';
}

/** A booking as an .ics file. A later one has the same id and a higher sequence, so it replaces it. */
export function bookingCalendar(engagement: Engagement, reader: Reader): string {
  const { title, startAt, endAt, place, revision } = engagement.event;
  const { error, value } = createEvent({
    productId: '-//Bunting//Bookings//EN',
    uid: `${engagement.id}@app.bunting`,
    sequence: revision + engagement.steps.length,
    title,
    description: bookingSummary(engagement, reader),
    start: startAt,
    end: endAt,
    location: place.formattedAddress,
    geo: { lat: place.lat, lon: place.lng },
    status: statusOf(engagement),
  });
  if (value === null) throw error;
  return value;
}
