import { AxeBuilder } from '@axe-core/playwright';

import tours from './support/screenTours.js';
import { expect, test } from './support/test.js';

const SMALL = { width: 360, height: 640 };
const USUAL = { width: 390, height: 844 };
const PHONES = {
  'small-light': { viewport: SMALL, colorScheme: 'light' },
  'small-dark': { viewport: SMALL, colorScheme: 'dark' },
  'usual-light': { viewport: USUAL, colorScheme: 'light' },
  'usual-dark': { viewport: USUAL, colorScheme: 'dark' },
  'small-large-text': { viewport: SMALL, colorScheme: 'light', textScale: 1.3 },
};

// A browser has no text-size setting for pixel sizes, so this scales them as a phone would.
function scaleText(scale) {
  window.scaledRules ??= new WeakSet();
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    for (const size of ['fontSize', 'lineHeight']) {
      if (rule.style?.[size].endsWith('px') && !window.scaledRules.has(rule)) {
        rule.style[size] = `${parseFloat(rule.style[size]) * scale}px`;
      }
    }
    window.scaledRules.add(rule);
  }
}

function findLayoutFaults() {
  const scrollsSideways = (element) => element
    && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const faulty = (selector, isFaulty) => [...document.querySelectorAll(selector)]
    .filter((each) => each.checkVisibility() && isFaulty(each.getBoundingClientRect(), each))
    .map((each) => each.ariaLabel ?? each.textContent);
  return {
    tooSmall: faulty(
      '[role=button]:not([aria-disabled]), [role=radio], [role=checkbox], [role=tab], [role=slider]',
      (box) => Math.round(Math.min(box.width, box.height)) < 44,
    ),
    offScreen: faulty('[dir=auto]', (box, text) => box.right > window.innerWidth + 1 && !scrollsSideways(text)),
  };
}

for (const [phone, { textScale = 1, ...options }] of Object.entries(PHONES)) {
  test.describe(phone, () => {
    test.use(options);

    for (const [name, tour] of Object.entries(tours)) {
      test(`${name}: accessible, thumb-sized and within the screen`, async ({ page, player }) => {
        test.slow();
        async function look(stop, awaited) {
          await awaited?.waitFor();
          await page.evaluate(scaleText, textScale);
          // Lets sheets and swipes come to rest.
          await page.waitForTimeout(400);
          await page.screenshot({ path: `build/screens/${phone}/${stop}.png` });
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))
            .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
          expect.soft({ serious, ...await page.evaluate(findLayoutFaults) }, stop)
            .toEqual({ serious: [], tooSmall: [], offScreen: [] });
        }
        await tour({ player, look });
      });
    }
  });
}
