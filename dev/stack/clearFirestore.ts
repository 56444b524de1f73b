import { retry } from 'es-toolkit';
import { PROJECT_ID } from './ports';

/** The emulator answers with status 409 while a transaction holds a lock. */
const RETRY_OPTIONS = { retries: 10, delay: 1000 };

/** Deletes every document of `projectId`, or of one `collection`, in the current emulator. */
export function clearFirestore(projectId = PROJECT_ID, collection?: string): Promise<void> {
  const root = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const url = collection ? `${root}/${collection}` : root;
  return retry(async () => {
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`);
  }, RETRY_OPTIONS);
}
