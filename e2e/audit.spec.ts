import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { LANGUAGES } from '@/i18n/languages';
import { TOUCH_TARGET } from '@/theme/metrics';

import { SCENES } from './scenes';
import { openScene } from './support/scene';

/** Rules that react-native-web's markup breaks, and that no prop which works on a phone fixes. */
const REACT_NATIVE_WEB_RULES = [
  // A ScrollView becomes a div without a tab stop.
  'scrollable-region-focusable',
];

const CONTROL_SELECTOR =
  ':is(input, textarea, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]):not([aria-hidden=true] *)';

async function listSeriousFindings(page: Page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The app re-renders on the next frame, then its controls fade to the new colours.
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
    transitions.forEach((transition) => transition.finish());
  });
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules(REACT_NATIVE_WEB_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

function listSmallControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minimumSize) =>
      controls.flatMap((control) => {
        const { width, height } = control.getBoundingClientRect();
        const isSmall = width > 0 && Math.round(Math.min(width, height)) < minimumSize;
        return isSmall ? [`${control.ariaLabel ?? control.textContent}: ${width}×${height}`] : [];
      }),
    TOUCH_TARGET,
  );
}

// Loading a scene takes most of the time, so each is loaded once for all of its checks.
for (const scene of SCENES) {
  test(`${scene.name} passes the audit`, async ({ page, baseURL }) => {
    const requestUrls = [];
    const pageErrors = [];
    page.context().on('request', (request) => requestUrls.push(request.url()));
    page.on('pageerror', (error) => pageErrors.push(error.message));

    await openScene(page, scene, LANGUAGES[0]);

    expect.soft(await listSeriousFindings(page, 'light'), 'axe, light theme').toEqual([]);
    expect.soft(await listSeriousFindings(page, 'dark'), 'axe, dark theme').toEqual([]);
    expect.soft(await listSmallControls(page), 'touch targets').toEqual([]);
    expect.soft(pageErrors, 'uncaught errors').toEqual([]);
    const foreignUrls = requestUrls.filter((url) => new URL(url).origin !== baseURL);
    expect(foreignUrls, 'requests to other origins').toEqual([]);
  });
}
