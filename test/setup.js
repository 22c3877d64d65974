const { timeoutManager } = require('@tanstack/react-query');

// The cache's five-minute garbage collection timers must not keep a worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

// Loading the router takes seconds, so only the tests that render, which are .tsx, pay for it.
if (expect.getState().testPath.endsWith('.tsx')) require('./setup-rendering');
