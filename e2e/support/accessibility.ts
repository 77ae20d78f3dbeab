import AxeBuilder from '@axe-core/playwright';

/** Returns one line for each element with a serious or critical axe violation. */
export async function listSeriousViolations(page) {
  // Legacy mode scans in the page itself; the default opens a second page for every scan.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        .filter(node => !isSheetModalViolation(id, node))
        .map(node => `${id}: ${node.html}`),
    );
}

/**
 * Only react-native-web gives a Modal the dialog role. The sheet library passes its Modal no name,
 * and a Modal under another one loses the role but keeps aria-modal.
 */
function isSheetModalViolation(ruleId, { html }) {
  const exemptRuleId = html.includes('role="dialog"')
    ? 'aria-dialog-name'
    : 'aria-allowed-attr';
  return ruleId === exemptRuleId && html.includes('sheet-modal');
}
