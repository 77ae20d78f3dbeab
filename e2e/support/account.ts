import { pressButton } from './buttons';

/** Goes from step 1 to the acknowledged step 2. */
export async function acknowledgeDeletion(page, t) {
  await pressButton(page, t('common.continue'));
  await page.getByRole('checkbox').click();
}

/** Completes both steps, from a screen that has the Delete account row. */
export async function deleteAccount(page, t) {
  await pressButton(page, t('settings.deleteAccount'));
  await acknowledgeDeletion(page, t);
  await pressButton(page, t('account.deletion.confirm'));
}

export function getClosingHeading(page, t) {
  return page.getByRole('heading', { name: t('account.closed.title') });
}

export async function blockAccount(api, member) {
  const path = `/staff/accounts/${member.userId}/block`;
  await api.sendRequest('POST', path, await api.createStaff());
}
