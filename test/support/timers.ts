// Firestore leaves a 45-second timer behind each channel that it closes, which would keep Jest waiting.
const { setTimeout: startTimer } = globalThis;

globalThis.setTimeout = (...args) => startTimer(...args).unref();
