import { FieldValue } from 'firebase-admin/firestore';
import type { PublishedNeed } from '../../../domain/model/events';
import { blockedWith } from '../accounts/blocks';
import { fanOut } from '../core/fanOut';
import type { JobHandler } from '../jobs/kinds';
import { refreshRequest, seenFrom, sendRequest } from './requests';
import { findMatchingNeeds } from './search';

export const matchProvider: JobHandler<'matchProvider'> = async (backend, { providerId }) => {
  const { db } = backend;
  const [stored, matches, blocked] = await Promise.all([
    db.doc('providerProfiles', providerId).get(),
    db.all('matches').where('providerId', '==', providerId).where('open', '==', true).get(),
    blockedWith(db, providerId),
  ]);
  const provider = stored.data();
  const needs = (provider ? await findMatchingNeeds(db, provider) : []).filter(
    need => !blocked.has(need.get('ownerId')),
  );
  const wanted = new Set(needs.map(({ id }) => id));

  await fanOut(backend, matches.docs, (snapshot, batch, writer) => {
    const match = snapshot.data();
    if (!wanted.has(match.needId) && !match.bidId) {
      batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
      batch.update(db.need(match.needId), { reach: FieldValue.increment(-1) });
    } else if (provider) {
      refreshRequest(batch, writer, snapshot, seenFrom(provider, match));
    }
  });

  if (provider && !provider.paused) {
    const matched = new Set(matches.docs.map(match => match.get('needId')));
    await fanOut(
      backend,
      needs.filter(({ id }) => !matched.has(id)),
      (need, batch, writer) => {
        sendRequest(batch, writer, need.data() as PublishedNeed, provider);
        batch.update(
          need.ref,
          { reach: FieldValue.increment(1) },
          { lastUpdateTime: need.updateTime },
        );
      },
    );
  }

  // The job for a later save may have finished first, and this one then wrote outdated matches.
  const { updateTime } = await stored.ref.get();
  if (updateTime?.valueOf() !== stored.updateTime?.valueOf())
    await matchProvider(backend, { providerId });
};
