import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Scans what is showing with axe, and fails on any serious or critical finding. */
export async function expectAccessible(page: Page): Promise<void> {
  const findings = async () => {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
      );
  };
  // Something that is still fading in has too little contrast for a moment.
  await expect.poll(findings).toEqual([]);
}
