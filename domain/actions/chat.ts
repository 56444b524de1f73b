import * as v from 'valibot';
import { id, text } from '../fields';
import { TRADERS } from '../roles';
import { action } from './define';

export type ChatRefusal = 'recipient_gone';

export const MESSAGE_MAX = 2000;

const messageText = text(1, MESSAGE_MAX);

export const chatActions = {
  sendMessage: action({
    roles: TRADERS,
    rate: 'message',
    input: v.strictObject({ bidId: id, messageId: id, text: messageText }),
  }),
};
