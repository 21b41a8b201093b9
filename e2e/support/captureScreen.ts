import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

async function waitUntilPainted(page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled([...document.images].map(image => image.decode()));
    for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(-120)}`),
  );
}

/** Saves the current screen in both themes at both sizes, and checks its labels and contrast. */
export async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await waitUntilPainted(page);
      await page.screenshot({
        path: `screenshots/${colorScheme}-${viewport.width}/${name}.png`,
      });
    }
    expect
      .soft(await listAccessibilityViolations(page), `${name}, ${colorScheme}`)
      .toEqual([]);
  }
}
