import { createBackend, createFunctions } from '../../functions/src/createFunctions';
import { enableTransactionRetries } from './emulatorTransactions';
import { gatewayFunctions } from './gatewayFunctions';
import { localAdapters } from './localAdapters';
import { panelFunctions } from './panelFunctions';

const backend = createBackend(localAdapters);
enableTransactionRetries(backend.db.firestore);
const product = createFunctions(backend);

module.exports = {
  ...product,
  ...gatewayFunctions(backend),
  ...panelFunctions(backend, product.schedule),
};
