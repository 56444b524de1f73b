import { fanOut } from '../../functions/src/core/fanOut';
import { notify } from '../../functions/src/notifications/notify';
import { market } from '../support/serverTest';

const send = (user, count, eventTitle) =>
  fanOut(market.backend, Array(count).fill(user.id), (userId, _, writer) =>
    notify(writer, { userId, type: 'listing_moved', targetPath: 'parties/fair', eventTitle }),
  );

test("marking all read reaches every page, and spares later entries and other people's", async () => {
  const [reader, neighbour] = [await market.join('seeker'), await market.join('seeker')];
  await send(reader, 1100, 'Seen');
  await send(neighbour, 1, 'Next door');
  const upTo = market.now();
  await market.travelTo(upTo + 1);
  await send(reader, 1, 'Came meanwhile');

  await reader.call('markAllRead', { upTo });
  const unread = await market.list('notifications', { read: false });
  expect(unread.map(({ eventTitle }) => eventTitle).sort()).toEqual([
    'Came meanwhile',
    'Next door',
  ]);
});
