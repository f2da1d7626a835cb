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

/** Multiplies the size of all text except icon glyphs, as a device's font scale does. Returns a handle that undoes it. */
function scaleText(page, fontScale) {
  return page.evaluateHandle((scale) => {
    const hasOwnText = (element) => [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    const textStyles = [...document.body.querySelectorAll('*')]
      .filter((element) => hasOwnText(element) || element.matches('input, textarea'))
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      })
      .filter(({ fontFamily }) => !/icons|symbols/i.test(fontFamily));
    const animations = textStyles.map(({ element, fontSize, lineHeight }) => {
      const scaleLength = (length) => (length === 'normal' ? length : `${parseFloat(length) * scale}px`);
      return element.animate(
        { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) },
        { fill: 'forwards' },
      );
    });
    return () => animations.forEach((animation) => animation.cancel());
  }, fontScale);
}

async function saveScreenshot(page, fileName) {
  await waitForStableLayout(page);
  await page.screenshot({ path: `output/screenshots/${fileName}.png`, animations: 'disabled' });
}

/** Saves the current state in output/screenshots at every viewport and with 130% text, then runs axe. */
async function captureScreen(page, name) {
  const initialViewport = page.viewportSize();
  for (const viewport of Object.values(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await saveScreenshot(page, `${name}-${viewport.width}x${viewport.height}`);
  }
  await page.setViewportSize(initialViewport);
  await waitForStableLayout(page);

  const restoreTextHandle = await scaleText(page, 1.3);
  await saveScreenshot(page, `${name}-large-text`);
  await restoreTextHandle.evaluate((restoreText) => restoreText());

  await checkAccessibility(page, name);
}

module.exports = { captureScreen };
