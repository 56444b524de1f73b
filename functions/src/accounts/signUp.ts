import { Refused } from '../../../domain/refusals';
import type { Handler } from '../core/handlers';

/** Writes the account once. The role never changes afterwards. */
export const signUp: Handler<'signUp'> = {
  async newcomer(commit, { uid, email }, input) {
    const ref = commit.db.doc('users', uid);
    const existing = await commit.get(ref);
    if (existing?.deleted) throw new Refused('account_closed');
    if (existing) return;
    commit.set(ref, {
      ...input,
      id: uid,
      email,
      bio: '',
      avatarUrl: null,
      city: null,
      createdAt: commit.now,
      deleted: false,
      suspended: false,
      phone: null,
      ratingSum: 0,
      ratingCount: 0,
      completedCount: 0,
      eventsCompleted: 0,
      hasProviderProfile: false,
      photoCount: 0,
      albumCount: 0,
      interestIds: [],
      blockedIds: [],
      pushToken: null,
      mutedTopics: [],
    });
  },
};
