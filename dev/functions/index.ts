import { createBackend, createFunctions } from '../../functions/src/createFunctions';
import { localAdapters } from './localAdapters';
import { gatewayFunctions } from './gatewayFunctions';

const backend = createBackend(localAdapters);

module.exports = { ...createFunctions(backend), ...gatewayFunctions(backend) };
