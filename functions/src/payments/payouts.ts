import { adapterOf } from '../core/backend';
import type { Handler } from '../core/handlers';
import { askGateway } from './askGateway';

export const startPayoutSetup: Handler<'startPayoutSetup'> = {
  staged: async ({ backend, user }) => ({
    url: await askGateway(adapterOf(backend, 'payments').payoutSetupUrl(user.id)),
  }),
};

export const getPayoutAccount: Handler<'getPayoutAccount'> = {
  staged: ({ backend, user }) => askGateway(adapterOf(backend, 'payments').payoutAccount(user.id)),
};
