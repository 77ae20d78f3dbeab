export function getSubscribeButton(page, t) {
  return page.getByRole('button', {
    name: t('premium.subscribe.month', { price: '£9.99' }),
  });
}

/** Presses Subscribe, and makes the fake store answer with `outcome`. */
export async function purchasePremium(page, t, outcome = 'completed') {
  await page.evaluate(
    nextOutcome => window.baytainFakes.billing.setNextOutcome(nextOutcome),
    outcome,
  );
  await getSubscribeButton(page, t).click();
}
