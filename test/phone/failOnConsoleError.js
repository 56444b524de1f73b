const { format } = require('node:util');

const errorMessages = [];
jest.spyOn(console, 'error').mockImplementation((...args) => errorMessages.push(format(...args)));

// Firestore listeners update the app whenever the server responds, which `act` cannot wrap.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

afterEach(() => expect(errorMessages.splice(0)).toEqual([]));
