const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');

const { VIEWPORTS } = require('./browser');

async function waitForStableLayout(page) {
  await page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 8;
    const MAX_FRAME_COUNT = 60;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    for (let frame = 0; frame < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT; frame += 1) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  });
}

/** Fails the test, without stopping it, if axe finds a serious or critical violation on `page`. */
async function checkAccessibility(page, name) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 240)}`);
  expect.soft(seriousViolations, `Accessibility of ${name}`).toEqual([]);
}

/** Saves the current state at every viewport as output/screenshots/<name>-<width>x<height>.png, then runs axe. */
async function captureScreen(page, name) {
  const initialViewport = page.viewportSize();
  for (const viewport of Object.values(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await waitForStableLayout(page);
    await page.screenshot({
      path: `output/screenshots/${name}-${viewport.width}x${viewport.height}.png`,
      animations: 'disabled',
    });
  }
  await page.setViewportSize(initialViewport);
  await waitForStableLayout(page);
  await checkAccessibility(page, name);
}

module.exports = { captureScreen, checkAccessibility };
