import { caller } from './call';
import { listIn } from './sources';

export const blocksBy = (blockerId: string) =>
  listIn('blocks', [['blockerId', '==', blockerId]], ['createdAt', 'desc']);

/** A list of one or none, because the rules refuse to watch a document that does not exist yet. */
export const blockOf = (blockerId: string, blockedId: string) =>
  listIn('blocks', [
    ['blockerId', '==', blockerId],
    ['blocked.id', '==', blockedId],
  ]).first(1);

export const report = caller('report');
export const setBlocked = caller('setBlocked');
