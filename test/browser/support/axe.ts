import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs every WCAG A and AA rule, or only `ruleIds`. */
export async function listViolations(page: Page, ruleIds?: string[]) {
  const builder = new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // Skips opening a second page, which only cross-origin frames need.
    .setLegacyMode();
  const { violations } = await (
    ruleIds ? builder.withRules(ruleIds) : builder.withTags(WCAG_TAGS)
  ).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`),
  );
}
