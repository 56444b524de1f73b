// Firestore leaves a 45 s timer behind each stream that it closes, which must not keep Jest running.
const setNodeTimeout = globalThis.setTimeout;
globalThis.setTimeout = (...args) => setNodeTimeout(...args).unref();
