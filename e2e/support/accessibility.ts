import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { MIN_TOUCH_TARGET } from '../../src/themes/metrics';
import { runOnSettledPage } from './clock';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// This rule covers scrolling with a keyboard in a browser. Native scroll views need no focus.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

const AXE_SOURCE = `(setTimeout => { ${axe.source} })(window.realSetTimeout)`;

/** react-native-web sets `aria-modal` on each modal, but gives only the topmost its role. */
function isModalWithoutRole(ruleId: string, html: string): boolean {
  return ruleId === 'aria-allowed-attr' && /^<[^>]*aria-modal=/.test(html);
}

const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=checkbox], [role=radio], [role=slider], [role=switch], [role=tab]';

/** axe checks only WCAG's 24 px. The offset size ignores the transform of a pressed control. */
function listSmallTouchTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            control =>
              `touch-target: ${control.ariaLabel ?? control.textContent} is ${control.offsetWidth}×${control.offsetHeight}, expected at least ${minSize}×${minSize}`,
          ),
      MIN_TOUCH_TARGET,
    );
}

async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page, axeSource: AXE_SOURCE })
    // The default mode opens a second page, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_AA_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(node => !isModalWithoutRole(id, node.html))
      .map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

export async function listAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  return [
    ...(await listAxeViolations(page)),
    ...(await listSmallTouchTargets(page)),
  ];
}

/** Checks WCAG AA and touch target sizes once the animations have finished, which advances the page's clock by 600 ms. */
export function expectAccessible(page: Page): Promise<void> {
  return runOnSettledPage(page, async () => {
    expect(await listAccessibilityViolations(page)).toEqual([]);
  });
}
