import { createBackend, createFunctions } from '../../functions/src/createFunctions';
import { gatewayFunctions } from './gatewayFunctions';
import { localAdapters } from './localAdapters';
import { panelFunctions } from './panelFunctions';

const backend = createBackend(localAdapters);
const product = createFunctions(backend);

module.exports = {
  ...product,
  ...gatewayFunctions(backend),
  ...panelFunctions(backend, product.schedule),
};
