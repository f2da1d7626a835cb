/** Opens the Access Form from Home or Access, and fills it for a visitor of A-101. */
async function fillVisitor(page, { name, plate = '' }) {
  await page.getByRole('button', { name: 'New Access' }).click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('button', { name: /^Unit/ }).click();
  await page.getByRole('radio', { name: /A-101/ }).click();
  await page.getByLabel('Plate', { exact: true }).fill(plate);
}

module.exports = { fillVisitor };
