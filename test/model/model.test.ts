import { ACTIONS, endpointOf } from '../../domain/actions';
import { checkModel } from './checkModel';
import { COMMANDS } from './commands';
import { MINUTE } from './constants';
import { Statistics } from './statistics';

jest.mock('firebase-functions/logger');

const SEEDS = [1, 2, 3];
const READ_ONLY_ENDPOINTS = ['places', 'assistant'];
const READ_ONLY_ACTIONS = [
  'startPayoutSetup',
  'getPayoutAccount',
  'exportCalendar',
  'exportEventPayments',
  'exportEarnings',
];

test('the model has a command for every action that writes', () => {
  const modelled = Object.entries(COMMANDS).map(([name, { action }]) => action ?? name);
  const unmodelled = Object.keys(ACTIONS).filter(
    action => !modelled.includes(action) && !READ_ONLY_ENDPOINTS.includes(endpointOf(action)),
  );
  expect(unmodelled.sort()).toEqual(READ_ONLY_ACTIONS.toSorted());
});

test(
  'random histories keep every invariant and reach the end of the workflow',
  async () => {
    const statistics = new Statistics();
    await Promise.all(SEEDS.map(seed => checkModel(seed, statistics)));

    const reachedStates = Object.keys(statistics.deepStates).filter(
      name => statistics.deepStates[name] > 0,
    );
    expect(reachedStates).toEqual(
      expect.arrayContaining([
        'engagement completed',
        'review revealed',
        'balance paid',
        'payment refunded',
        'problem ended',
      ]),
    );
    expect(statistics.occurrences['edit conflict']).toBeGreaterThan(0);
  },
  10 * MINUTE,
);
