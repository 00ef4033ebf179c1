import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

const THUMB_SIZE = 44;
const CONTROL_ROLES = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab'];
const CONTROLS = ['a[href]', 'button', 'input', 'textarea']
  .concat(CONTROL_ROLES.map((role) => `[role=${role}]`))
  .join();

/** No axe violation, no control too small for a thumb, and no sideways scrolling. */
export async function expectAccessible(page) {
  // Polled, since colours and sizes are not final while something is fading or sliding in.
  await expect
    .poll(async () => ({ ...(await measure(page)), violations: await violations(page) }))
    .toEqual({ tooSmall: [], scrollsSideways: false, violations: [] });
}

async function violations(page) {
  const { violations: found } = await new AxeBuilder({ page }).analyze();
  return found.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
}

const measure = (page) =>
  page.evaluate(
    ([selector, size]) => ({
      tooSmall: [...document.querySelectorAll(selector)]
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .map((control) => [control, control.getBoundingClientRect()])
        .filter(([, box]) => Math.round(Math.min(box.width, box.height)) < size)
        .map(
          ([control, box]) =>
            `${control.ariaLabel ?? control.innerText}: ${box.width}×${box.height}`,
        ),
      scrollsSideways: document.documentElement.scrollWidth > document.documentElement.clientWidth,
    }),
    [CONTROLS, THUMB_SIZE],
  );

/** Declares the tests of `suite(scheme)` for a light and for a dark system theme. */
export function eachScheme(suite) {
  for (const colorScheme of ['light', 'dark']) {
    test.describe(colorScheme, () => {
      test.use({ colorScheme });
      suite(colorScheme);
    });
  }
}
