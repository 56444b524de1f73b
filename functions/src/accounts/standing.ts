import type { User } from '../../../domain/model/people';
import type { ProviderProfile } from '../../../domain/model/providers';
import { Refused } from '../../../domain/refusals';
import { DAY, MINUTE } from '../../../domain/time';
import type { Commit } from '../core/commit';
import type { Database } from '../core/database';
import type { Handler } from '../core/handlers';
import { enqueue } from '../jobs/enqueue';
import { enqueueRematch } from '../matching/enqueueRematch';
import { saveUser } from './copies';
import { phoneCodeOf } from './phone';

const PASSWORD_FRESH_FOR = 5 * MINUTE;
/** Refunds and delivered bookings outlive an account, and still write notifications for it. */
const SWEEP_AGAIN_AFTER = 30 * DAY;

const ERASED = {
  deleted: true,
  displayName: '',
  email: '',
  bio: '',
  avatarUrl: null,
  city: null,
  phone: null,
  pushToken: null,
  hasProviderProfile: false,
  interestIds: [],
  blockedIds: [],
} satisfies Partial<User>;

/** Where a provider profile is kept. A suspension moves it out of reach of matching and clients. */
export const serviceOf = (db: Database, { id, suspended }: User) =>
  db.at<ProviderProfile>(suspended ? 'suspendedServices' : 'providerProfiles').doc(id);

/** The emptied account stays, so that a token issued earlier is recognised and refused. */
export const deleteAccount: Handler<'deleteAccount'> = async commit => {
  const { db, user, identity, now } = commit;
  if (now - identity.signedInAt > PASSWORD_FRESH_FOR) throw new Refused('password_needed');
  saveUser(commit, { ...user, ...ERASED });
  commit.delete(serviceOf(db, user));
  commit.delete(db.doc('providerSettings', user.id));
  commit.delete(phoneCodeOf(db, user.id));
  if (user.hasProviderProfile) enqueueRematch(commit, user.id);
  const subject = { userId: user.id };
  enqueue(commit, 'closeAccount', subject);
  enqueue(commit, 'closeAccount', subject, now + SWEEP_AGAIN_AFTER);
};

/** The sign-in keeps working, so that the person can read why and can still delete the account. */
export async function setSuspended(commit: Commit, userId: string, suspended: boolean) {
  const { db } = commit;
  const before = await commit.find(db.doc('users', userId));
  if (before.deleted) throw new Refused('account_closed');
  if (before.suspended === suspended) return;
  const user = { ...before, suspended };
  saveUser(commit, user);

  const service = await commit.get(serviceOf(db, before));
  if (service) {
    commit.set(serviceOf(db, user), service);
    commit.delete(serviceOf(db, before));
    enqueueRematch(commit, userId);
  }
  enqueue(commit, suspended ? 'closeAccount' : 'refreshPerson', { userId });
}
