// The server logs a warning for each gateway outage that a test injects. Its logger captures
// `console.warn` when it loads, so import this module before any server code.
const printWarning = console.warn;
console.warn = (...args) => {
  if (!String(args[0]).includes('The payment gateway failed')) printWarning(...args);
};
