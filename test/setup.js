const { readdirSync } = require('node:fs');
const { parse } = require('node:path');

const { timeoutManager } = require('@tanstack/react-query');

// The cache's five-minute garbage collection timers must not keep a worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

// Jest gives every asset the same stub, so each bundled sound is replaced by its name.
for (const fileName of readdirSync('assets/sounds')) {
  jest.doMock(`@assets/sounds/${fileName}`, () => parse(fileName).name);
}

// Loading the router takes seconds, so only the tests that render, which are .tsx, pay for it.
if (expect.getState().testPath.endsWith('.tsx')) require('./setup-rendering');
