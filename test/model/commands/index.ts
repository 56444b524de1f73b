import { ACCOUNT_COMMANDS } from './accounts';
import { BID_COMMANDS } from './bids';
import { ENGAGEMENT_COMMANDS } from './engagements';
import { ENVIRONMENT_COMMANDS } from './environment';
import { EVENT_COMMANDS } from './events';
import { PHOTO_COMMANDS } from './photos';

/**
 * The model: what can happen in a state.
 *
 * - `weight` is the command's relative frequency while it has a target.
 * - `listTargets(state, now)` is its precondition: what it can be applied to.
 * - `createRequest(target, context)` returns `[userId, input]` for the action named by `action`,
 *   or by the command's own name. A command that is not an action has `run` instead.
 * - `refusals` lists the only codes with which the server may refuse an up-to-date caller.
 * - `hasSecondDevice` sometimes adds a second request for the same target, from the same view.
 */
export const COMMANDS = {
  ...ACCOUNT_COMMANDS,
  ...EVENT_COMMANDS,
  ...BID_COMMANDS,
  ...ENGAGEMENT_COMMANDS,
  ...PHOTO_COMMANDS,
  ...ENVIRONMENT_COMMANDS,
};
