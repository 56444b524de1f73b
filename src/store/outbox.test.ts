import AsyncStorage from '@react-native-async-storage/async-storage';
import { Refused } from '../../domain/refusals';
import { send } from '../services/api/call';
import { useNetwork } from './network';
import { flushOutbox, post, retryParcel, useOutbox } from './outbox';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('../services/api/call', () => ({ newId: () => crypto.randomUUID(), send: jest.fn() }));
jest.useFakeTimers();

const getSentTexts = () => send.mock.calls.map(([request]) => request.input.text);
const getQueuedWrites = () => useOutbox.getState().parcels;

async function queueMessages(...texts) {
  for (const text of texts) await post({ action: 'sendMessage', input: { text } });
}

function reconnectNetwork() {
  useNetwork.setState({ online: true });
  return flushOutbox();
}

beforeEach(async () => {
  send.mockReset();
  useNetwork.setState({ online: false });
  useOutbox.close();
  await AsyncStorage.clear();
  await useOutbox.open('ana');
});

test('writes queued offline survive a restart and are sent in order', async () => {
  await queueMessages('first', 'second', 'third');
  useOutbox.close();
  await useOutbox.open('ana');
  await reconnectNetwork();
  expect(getSentTexts()).toEqual(['first', 'second', 'third']);
  expect(getQueuedWrites()).toEqual([]);
});

test('concurrent flushes send each write once', async () => {
  await queueMessages('first', 'second');
  await Promise.all([reconnectNetwork(), flushOutbox(), flushOutbox()]);
  expect(getSentTexts()).toEqual(['first', 'second']);
});

test('a write that timed out is retried with its request id, before later writes', async () => {
  await queueMessages('first', 'second');
  send.mockRejectedValueOnce(new Refused('unreachable'));
  await reconnectNetwork();
  await jest.runOnlyPendingTimersAsync();
  const [[firstAttempt], [secondAttempt]] = send.mock.calls;
  expect(getSentTexts()).toEqual(['first', 'first', 'second']);
  expect(secondAttempt.requestId).toBe(firstAttempt.requestId);
});

test('a refused write keeps its reason and does not block later writes', async () => {
  await queueMessages('first', 'second');
  send.mockRejectedValueOnce(new Refused('blocked'));
  await reconnectNetwork();
  expect(getSentTexts()).toEqual(['first', 'second']);
  expect(getQueuedWrites()).toMatchObject([
    { input: { text: 'first' }, refusal: { code: 'blocked' } },
  ]);
});

test('a refused write is sent again on retry', async () => {
  await queueMessages('first');
  send.mockRejectedValueOnce(new Refused('blocked'));
  await reconnectNetwork();
  retryParcel(getQueuedWrites()[0]);
  await jest.runOnlyPendingTimersAsync();
  expect(getQueuedWrites()).toEqual([]);
});

test('the writes of one account are not sent by the next account', async () => {
  await queueMessages('first');
  useOutbox.close();
  await useOutbox.open('ben');
  await reconnectNetwork();
  expect(send).not.toHaveBeenCalled();
});
