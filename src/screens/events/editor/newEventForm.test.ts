import { eventsOf } from '../../../services/api/events';
import { openCache, writeCache } from '../../../services/storage/cache';
import { remember } from '../../../store/remembered';
import { findUnfinishedEventId, getNewEventFormKey } from './newEventForm';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

beforeEach(async () => {
  await openCache(crypto.randomUUID());
  remember(getNewEventFormKey('gala'), { title: 'Gala' });
});

test('a half-typed new event is resumed', () => {
  expect(findUnfinishedEventId()).toBe('gala');
});

test('a form whose event is in My Events is not resumed', () => {
  writeCache(eventsOf('ana', null, null).first(20).key, [{ id: 'gala', status: 'open' }]);
  expect(findUnfinishedEventId()).toBeUndefined();
});
