import { isEqual, pick } from 'es-toolkit';
import type { DocumentData } from 'firebase-admin/firestore';
import type { Collections } from '../../../domain/model/collections';
import { bidderOf, personOf, profileOf, type User } from '../../../domain/model/people';
import type { Backend } from '../core/backend';
import { transact, type Commit } from '../core/commit';
import { pagesOf } from '../core/database';
import type { JobHandler } from '../jobs/kinds';

type Copy = {
  [Name in keyof Collections]: [
    collection: Name,
    field: keyof Collections[Name] & string,
    of: (user: User) => object,
  ];
}[keyof Collections];

/**
 * Every field that copies a person, besides the two profiles. New rows take their copy from rows
 * higher up this list, so refreshing in this order leaves no outdated one behind.
 */
export const COPIES_OF_A_PERSON: Copy[] = [
  ['bids', 'provider', bidderOf],
  ['bids', 'organizer', personOf],
  ['engagements', 'provider', personOf],
  ['engagements', 'organizer', personOf],
  ['threads', 'other', personOf],
  ['reviews', 'from', personOf],
  ['timeline', 'provider', personOf],
  ['notifications', 'person', personOf],
  ['blocks', 'blocked', personOf],
];

export const refreshPerson: JobHandler<'refreshPerson'> = (backend, { userId }) =>
  refresh(backend, userId, COPIES_OF_A_PERSON);

export const refreshReputation: JobHandler<'refreshReputation'> = (backend, { userId }) =>
  refresh(
    backend,
    userId,
    COPIES_OF_A_PERSON.filter(([, , copyOf]) => copyOf === bidderOf),
  );

/** Writes an account together with the public profile that follows from it. */
export function saveUser(commit: Commit, user: User): void {
  commit.set(commit.db.doc('users', user.id), user);
  savePublicProfile(commit, user);
}

function savePublicProfile(commit: Commit, user: User) {
  const ref = commit.db.doc('profiles', user.id);
  const profile = profileOf(user);
  if (profile) commit.set(ref, profile);
  else commit.delete(ref);
}

async function refresh(backend: Backend, userId: string, copies: Copy[]) {
  const user = await transact(backend, commit => refreshProfiles(commit, userId));
  if (user) for (const copy of copies) await refreshRows(backend, user, copy);
}

async function refreshProfiles(commit: Commit, userId: string) {
  const serviceRef = commit.db.doc('providerProfiles', userId);
  const [user, service] = await commit.getAll(commit.db.doc('users', userId), serviceRef);
  if (!user) return undefined;
  savePublicProfile(commit, user);
  if (service) commit.update(serviceRef, pick(bidderOf(user), ['ratingAvg', 'ratingCount']));
  return user;
}

async function refreshRows(backend: Backend, asRead: User, [collection, field, copyOf]: Copy) {
  const { db } = backend;
  const rows = db.at<DocumentData>(collection).where(`${field}.id`, '==', asRead.id).select(field);
  for await (const page of pagesOf(rows)) {
    const outdated = page.filter(row => !isEqual(row.get(field), copyOf(asRead)));
    if (outdated.length === 0) continue;
    // The account is read again under a lock, so a slow job never overwrites a newer copy.
    await transact(backend, async commit => {
      const copy = copyOf(await commit.find(db.doc('users', asRead.id)));
      for (const { ref } of outdated) commit.update(ref, { [field]: copy });
    });
  }
}
