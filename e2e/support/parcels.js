const { openTab } = require('./app');

async function openParcel(page, tracking) {
  await openTab(page, 'Parcels');
  await page.getByRole('button', { name: tracking }).click();
}

module.exports = { openParcel };
