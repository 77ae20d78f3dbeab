import AxeBuilder from '@axe-core/playwright';

/** Returns one line for each element with a serious or critical axe violation. */
export async function listSeriousViolations(page) {
  // Legacy mode scans in the page itself; the default opens a second page for every scan.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}
