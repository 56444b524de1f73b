import * as v from 'valibot';
import { instant } from '../fields';
import { ROLES } from '../roles';
import { action } from './define';

export const notificationActions = {
  /** `upTo` is the time of the newest entry on screen, so one that arrives meanwhile stays unread. */
  markAllRead: action({ roles: ROLES, input: v.strictObject({ upTo: instant }) }),
};
