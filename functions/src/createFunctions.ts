import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest, type CallableOptions } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import type { Endpoint } from '../../domain/actions/define';
import { Refused } from '../../domain/refusals';
import type { Adapters, Backend } from './core/backend';
import { statusOf } from './core/commit';
import { Database } from './core/database';
import { runAction } from './core/runAction';
import type { Job } from './jobs/kinds';
import { runDueJobs, runJob } from './jobs/runJobs';
import { servePicture } from './photos/pictures';

export const SCHEDULE_CONCURRENCY = 10;

/** The backend of the Firebase project that this process runs in. */
export function createBackend(adaptersFor: (db: Database) => Adapters): Backend {
  const app = initializeApp();
  const db = new Database(getFirestore(app));
  return {
    db,
    auth: getAuth(app),
    clock: Date.now,
    adapters: adaptersFor(db),
    dataFolder: __dirname,
  };
}

/** Every Cloud Function of the product. An entry point exports the whole object. */
export function createFunctions(backend: Backend) {
  const callable = (endpoint: Endpoint, options: CallableOptions = {}) =>
    onCall(options, async ({ auth, data }) => {
      const identity = auth
        ? { uid: auth.uid, email: auth.token.email ?? '', signedInAt: auth.token.auth_time * 1000 }
        : null;
      try {
        return await runAction(backend, endpoint, identity, data);
      } catch (error) {
        const refused = statusOf(error) === GrpcStatus.ABORTED ? new Refused('busy') : error;
        if (!(refused instanceof Refused)) throw error;
        throw new HttpsError('failed-precondition', refused.message, refused.refusal);
      }
    });

  return {
    marketplace: callable('marketplace'),
    places: callable('places'),
    photos: callable('photos', { memory: '1GiB', concurrency: 4 }),
    assistant: callable('assistant'),

    picture: onRequest((request, response) => servePicture(backend.db, request, response)),

    followUp: onDocumentCreated(
      { document: 'jobs/{jobId}', retry: true, timeoutSeconds: 540 },
      async ({ data, params }) => {
        const job = data?.data() as Job | undefined;
        if (job && !job.timed) await runJob(backend, params.jobId, job);
      },
    ),

    // The memory allows for several retried fan-outs at once.
    schedule: onSchedule(
      { schedule: 'every 5 minutes', timeoutSeconds: 290, memory: '2GiB' },
      async () => {
        await runDueJobs(backend, { concurrency: SCHEDULE_CONCURRENCY });
      },
    ),
  };
}
