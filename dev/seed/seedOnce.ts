import { createBackend } from '../../functions/src/createFunctions';
import { localAdapters } from '../functions/localAdapters';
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
  const { FIRESTORE_EMULATOR_HOST: firestore, FIREBASE_AUTH_EMULATOR_HOST: auth } = process.env;
  const project = `emulator/v1/projects/${PROJECT_ID}`;
  await fetch(`http://${firestore}/${project}/databases/(default)/documents`, { method: 'DELETE' });
  await fetch(`http://${auth}/${project}/accounts`, { method: 'DELETE' });

  await playStory(new Stage(backend));
  await finished.set({ at: Date.now() });
}
