const { expect } = require('@playwright/test');

const HAVE_ENOUGH_DATA = 4;

/** In a browser, expo-camera reports that it is ready before the first video frame exists. */
async function pressShutter(page) {
  await expect(page.getByRole('dialog').locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await page.getByRole('button', { name: 'Take photo' }).click();
}

/** Fills the empty photo slot that has `label` from the browser's fake camera. */
async function takePhoto(page, label) {
  await page.getByRole('button', { name: `${label}: add photo` }).click();
  await pressShutter(page);
  await page.getByRole('button', { name: `${label}: photo taken` }).waitFor();
}

module.exports = { pressShutter, takePhoto };
