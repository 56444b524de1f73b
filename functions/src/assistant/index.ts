import { setImmediate } from 'node:timers/promises';
import { currencyOfCountry } from '../../../domain/localCurrency';
import type { Area } from '../core/handlers';

export const assistant = {
  actions: {
    askAssistant: {
      async preload(_backend, _userId, input) {
        // The analysis blocks the event loop, so the account's read has to be sent first.
        await setImmediate();
        // Imported on first use, so the other functions never build the assistant's indexes.
        const { analyzeMessage, createReply } = await import('./createReply');
        const question = analyzeMessage(input.message, input.language);
        return async ({ user }) => {
          const currency = currencyOfCountry(user.city!.countryCode);
          return createReply({ ...input, question, role: user.role, currency });
        };
      },
    },
  },
  jobs: {},
} satisfies Area;
