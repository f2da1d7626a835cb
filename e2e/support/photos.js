/** Fills the empty photo slot that has `label` from the browser's fake camera. */
async function takePhoto(page, label) {
  await page.getByRole('button', { name: `${label}: add photo` }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: `${label}: photo taken` }).waitFor();
}

module.exports = { takePhoto };
