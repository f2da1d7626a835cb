const { test: baseTest, expect } = require('@playwright/test');

const { resetServer } = require('./server');

// Chromium itself logs each refused or failed request, which many tests cause on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to /;

const test = baseTest.extend({
  /** Starts from fresh demo data, and fails the test if a page logs a warning or an error. */
  context: async ({ context }, runTest) => {
    await resetServer();
    const loggedProblems = [];
    context.on('weberror', (webError) => loggedProblems.push(webError.error().stack));
    context.on('console', (message) => {
      if (['warning', 'error'].includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text())) {
        loggedProblems.push(message.text());
      }
    });
    await runTest(context);
    expect(loggedProblems).toEqual([]);
  },
});

module.exports = { expect, test };
