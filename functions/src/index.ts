import { createBackend, createFunctions } from './createFunctions';

// The operator's payment, mail and SMS adapters go here. What needs a missing one is refused.
const backend = createBackend(() => ({}));

module.exports = createFunctions(backend);
