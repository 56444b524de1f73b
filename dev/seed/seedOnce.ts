import { createBackend } from '../../functions/src/createFunctions';
import { localAdapters } from '../functions/localAdapters';
import { clearFirestore } from '../stack/clearFirestore';
import { PROJECT_ID } from '../stack/ports';
import { Stage } from './stage';
import { playStory } from './story';

/** Fills the emulators with the sample marketplace, unless that has been done. */
export async function seedOnce(): Promise<void> {
  const backend = { ...createBackend(localAdapters), dataFolder: '.cache/data' };
  const finished = backend.db.firestore.doc('localCounters/seed');
  if ((await finished.get()).exists) return;
  console.log('Seeding a marketplace in Austin…');

  // An interrupted seed may have left half of its story behind.
  await clearFirestore();
  const authHost = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  await fetch(`http://${authHost}/emulator/v1/projects/${PROJECT_ID}/accounts`, {
    method: 'DELETE',
  });

  await playStory(new Stage(backend));
  await finished.set({ at: Date.now() });
}
