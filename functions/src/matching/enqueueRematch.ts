import { MINUTE } from '../../../domain/time';
import type { Writer } from '../core/commit';
import { enqueue } from '../jobs/enqueue';

/** Longer than the timeout of the functions that run jobs. */
const SECOND_PASS_DELAY = 10 * MINUTE;

/**
 * Rematches a provider after a profile edit, block, suspension or deletion. A `syncNeed` job that is
 * already running may still write a match from what it read earlier, which the second pass corrects.
 */
export function enqueueRematch(writer: Writer, providerId: string): void {
  enqueue(writer, 'matchProvider', { providerId });
  enqueue(writer, 'matchProvider', { providerId }, writer.now + SECOND_PASS_DELAY);
}
