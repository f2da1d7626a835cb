const { expect } = require('@playwright/test');

const { openTab, pressButton } = require('./app');

async function openThread(page, unitLabel) {
  await openTab(page, 'Chat');
  await page.getByRole('button', { name: `${unitLabel},` }).click();
  await expect(page.getByRole('log')).toBeVisible();
}

/** Sends `text` from the composer of the app or of the portal. */
async function submitMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}

module.exports = { openThread, submitMessage };
