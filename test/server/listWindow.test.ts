import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { delay } from 'es-toolkit';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { connect, connection } from '../../src/services/api/connection';
import { ListWindow } from '../../src/services/api/listWindow';
import { threadsOf } from '../../src/services/api/threads';
import { PEOPLE } from '../rules/documents';
import { Market } from '../support/market';

// These modules import native code, and no query depends on them.
jest.mock('../../src/services/api/call', () => ({ caller: jest.fn() }));
jest.mock('../../src/services/storage/cache', () => ({ writeCache: jest.fn() }));

const PAGE_SIZE = 3;
const INITIAL_IDS = 'lkjihgfed';
const REPORT_TIMEOUT_MS = 20_000;
const userId = 'user';

let market, environment, unsubscribe;
/** The joined ids of each report of the window, or its error. */
let reports;

const getThread = id => market.db.doc('threads', id);
const setThread = (id, lastAt) => getThread(id).set({ id, userId, lastAt });

async function waitForReport(expectedIds) {
  const deadline = Date.now() + REPORT_TIMEOUT_MS;
  while (reports.at(-1) !== expectedIds && Date.now() < deadline) await delay(10);
  expect(reports.at(-1)).toBe(expectedIds);
}

// The pages are l-k-j, i-h-g and f-e-d. Pairs share a `lastAt`, such as j and i across a boundary.
beforeEach(async () => {
  market = new Market();
  environment = await initializeTestEnvironment({
    projectId: market.projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await market.db.doc('users', userId).set(PEOPLE.organizer);
  await Promise.all([...'abcdefghijkl'].map((id, index) => setThread(id, Math.floor(index / 2))));
  connect({ firestore: environment.authenticatedContext(userId).firestore() });

  reports = [];
  const listWindow = new ListWindow(threadsOf(userId), PAGE_SIZE);
  for (const rowCount of [3, 6, 9]) {
    unsubscribe?.();
    unsubscribe = listWindow.getSource(rowCount).watch(
      threads => reports.push(threads.map(({ id }) => id).join('')),
      error => reports.push(error),
    );
    await waitForReport(INITIAL_IDS.slice(0, rowCount));
  }
});

afterEach(async () => {
  unsubscribe();
  await market.close();
  await environment.cleanup();
});

async function moveThreadWhileOffline() {
  await disableNetwork(connection().firestore);
  await setThread('e', 10);
  await enableNetwork(connection().firestore);
}

test.each([
  ['a row inserted at the head', () => setThread('z', 10), 'zlkjihgfe'],
  ['a row inserted at a boundary', () => setThread('z', 2.5), 'lkjihgzfe'],
  ['a row moved from the last page to the head', () => setThread('e', 10), 'elkjihgfd'],
  ['a boundary row moved to the head', () => setThread('g', 10), 'glkjihfed'],
  ['a row moved out of the window', () => setThread('k', -1), 'ljihgfedc'],
  ['a deleted boundary row', () => getThread('j').delete(), 'lkihgfedc'],
  ['a row moved while the connection is down', moveThreadWhileOffline, 'elkjihgfd'],
])('three pages follow %s with no intermediate state', async (_, changeThreads, expectedIds) => {
  reports = [];
  await changeThreads();
  await waitForReport(expectedIds);
  expect(reports.filter(ids => ids !== INITIAL_IDS && ids !== expectedIds)).toEqual([]);
});
