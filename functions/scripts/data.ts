import { mkdir } from 'node:fs/promises';

/** Builds the files that the functions read at run time into `folder`. */
export async function buildData(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
}
