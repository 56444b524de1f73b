import { currencyOfCountry } from '../../../domain/localCurrency';
import type { Area } from '../core/handlers';

export const assistant = {
  actions: {
    askAssistant: {
      async staged({ user }, input) {
        // Imported on first use, so the other functions never build the assistant's indexes.
        const { createReply } = await import('./createReply');
        const currency = currencyOfCountry(user.city!.countryCode);
        return createReply({ ...input, role: user.role, currency });
      },
    },
  },
  jobs: {},
} satisfies Area;
