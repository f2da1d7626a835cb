const { openTab } = require('./app');

async function chooseUnit(page, searchText) {
  await page.getByRole('button', { name: /^Unit/ }).click();
  await page.getByLabel('Unit or resident name').fill(searchText);
  await page.getByRole('radio', { name: searchText }).click();
}

async function openParcel(page, tracking) {
  await openTab(page, 'Parcels');
  await page.getByRole('button', { name: tracking }).click();
}

module.exports = { chooseUnit, openParcel };
