import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import { newId } from '../../dev/actors';
import { PUSH_TOPICS } from '../../domain/model/notifications';
import { LANGUAGES } from '../../domain/model/people';
import { DOCUMENTS, MEMBERS, PEOPLE, SERVER_ONLY } from './documents';

const rules = readFileSync('firestore.rules', 'utf8');
const EVERYONE = [...Object.keys(PEOPLE), 'signedOut'];
const databases = {};
let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${newId()}`,
    firestore: { rules },
  });
  await environment.withSecurityRulesDisabled(async context => {
    const db = context.firestore();
    for (const [name, account] of Object.entries(PEOPLE))
      await setDoc(doc(db, 'users', name), account);
    for (const { path, data } of DOCUMENTS) await setDoc(doc(db, path), data);
  });
  for (const name of EVERYONE) {
    const context =
      name === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(name);
    databases[name] = context.firestore();
  }
});

afterAll(() => environment.cleanup());

/** Lets everyone try something, and lists those whom the rules allow. */
async function whoCan(attempt) {
  const tries = EVERYONE.map(name =>
    attempt(databases[name], name).then(
      () => [name],
      error => (error.code === 'permission-denied' ? [] : Promise.reject(error)),
    ),
  );
  return (await Promise.all(tries)).flat();
}

describe.each(DOCUMENTS)('$path', ({ path, data, readers, own, forged = [] }) => {
  const parent = path.slice(0, path.lastIndexOf('/'));

  test(`is read by ${readers.join(', ') || 'no client'}`, async () => {
    expect(await whoCan(db => getDoc(doc(db, path)))).toEqual(readers);
  });

  test('cannot be created, deleted or given other fields', async () => {
    expect(await whoCan(db => setDoc(doc(db, parent, newId()), data))).toEqual([]);
    expect(await whoCan(db => deleteDoc(doc(db, path)))).toEqual([]);
    for (const fields of [{ anything: 1 }, ...forged]) {
      const writers = await whoCan(db => updateDoc(doc(db, path), { ...own, ...fields }));
      expect({ fields, writers }).toEqual({ fields, writers: [] });
    }
  });

  if (own) {
    test(`lets only its owner write ${Object.keys(own).join(', ')}`, async () => {
      expect(await whoCan(db => updateDoc(doc(db, path), own))).toEqual(readers);
    });
  }
});

test.each([
  ['users', {}, []],
  ['users', { id: 'organizer' }, []],
  ['profiles', {}, []],
  ['providerProfiles', { category: 'catering' }, []],
  ['events', { visibility: 'private' }, []],
  ['events', { ownerId: 'organizer' }, ['organizer']],
  ['events/gala/needs', { ownerId: 'organizer' }, ['organizer']],
  ['timeline', { eventId: 'gala' }, []],
  ['listings', {}, MEMBERS],
  ['interests', { eventId: 'gala' }, []],
  ['matches', { ownerId: 'organizer' }, []],
  ['matches', { providerId: 'provider' }, ['provider']],
  ['bids', { needId: 'gala-food' }, []],
  ['bids', { needId: 'gala-food', ownerId: 'organizer' }, ['organizer']],
  ['bids', { providerId: 'provider' }, ['provider']],
  ['engagements', { eventId: 'gala' }, []],
  ['engagements/offer/messages', {}, ['organizer', 'provider']],
  ['payments', { providerId: 'provider' }, ['provider']],
  ['reviews', { toId: 'provider' }, []],
  ['reviews', { toId: 'provider', revealed: true }, MEMBERS],
  ['photos', {}, []],
  ['photos', { ownerId: 'provider' }, MEMBERS],
  ['notifications', { userId: 'provider' }, ['provider']],
])('listing %s where %j is open to %j', async (path, equal, allowed) => {
  const filters = Object.entries(equal).map(([field, value]) => where(field, '==', value));
  expect(await whoCan(db => getDocs(query(collection(db, path), ...filters)))).toEqual(allowed);
});

test.each(['needs', 'messages'])('nobody can search all %s at once', async name => {
  expect(await whoCan(db => getDocs(collectionGroup(db, name)))).toEqual([]);
});

test('only an organizer can list their needs across events', async () => {
  const theirs = db => query(collectionGroup(db, 'needs'), where('ownerId', '==', 'organizer'));
  expect(await whoCan(db => getDocs(theirs(db)))).toEqual(['organizer']);
});

test('a new sign-in cannot write its own account, and so cannot choose its fields', async () => {
  const db = environment.authenticatedContext('newcomer').firestore();
  await expect(setDoc(doc(db, 'users/newcomer'), PEOPLE.stranger)).rejects.toMatchObject({
    code: 'permission-denied',
  });
  expect((await getDoc(doc(db, 'users/newcomer'))).exists()).toBe(false);
});

test.each([...LANGUAGES.map(language => ({ language })), { mutedTopics: [...PUSH_TOPICS] }])(
  'the rules accept %j, as the domain does',
  async fields => {
    expect(await whoCan(db => updateDoc(doc(db, 'users/stranger'), fields))).toEqual(['stranger']);
  },
);

test('every collection in the rules is tested here, and the server’s own are not in the rules', () => {
  const ruled = [...rules.matchAll(/\/(\w+)\/\{\w+\} \{/g)].map(([, name]) => name);
  const tested = new Set(DOCUMENTS.map(({ path }) => path.split('/').at(-2)));
  expect([...ruled, ...SERVER_ONLY].sort()).toEqual([...tested].sort());
});
