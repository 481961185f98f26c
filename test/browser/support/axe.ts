import type { Page } from '@playwright/test';
import axe from 'axe-core';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** `runOnly` holds axe's tags or rule ids. The default is every WCAG A and AA rule. */
export async function listViolations(page: Page, runOnly = WCAG_TAGS) {
  // Loading axe takes longer than running it, so a page loads it once.
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ content: axe.source });
  }
  return page.evaluate(
    async options => {
      const { violations } = await window.axe.run(options);
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`),
      );
    },
    { runOnly, resultTypes: ['violations'], preload: false },
  );
}
