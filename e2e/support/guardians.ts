import { pressButton } from './buttons';

/** Ignores the screens that a navigator keeps mounted behind the current one. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function createInvite(api, candidate, ageHours = 0) {
  const { invite } = await api.sendRequest(
    'POST',
    '/guardian-invites',
    candidate,
  );
  await api.backdateRow('guardian_links', invite.id, ageHours);
  return invite;
}

export function setChatAccess(api, candidate, guardianChatAccess) {
  return api.sendRequest('PATCH', '/privacy', candidate, {
    guardianChatAccess,
  });
}

export async function revokeFirstLink(api, candidate) {
  const { guardians } = await api.sendRequest(
    'GET',
    '/guardian-links',
    candidate,
  );
  await api.sendRequest(
    'DELETE',
    `/guardian-links/${guardians[0].linkId}`,
    candidate,
  );
}

export async function submitInviteCode(page, t, code) {
  await page
    .getByRole('textbox', { name: t('guardian.redeem.codeLabel') })
    .fill(code);
  await page
    .getByRole('button', { name: t('guardian.redeem.relationshipLabel') })
    .click();
  await page
    .getByRole('radio', {
      name: t('options.guardianRelationship.father'),
      exact: true,
    })
    .click();
  await pressButton(page, t('guardian.redeem.submit'));
}

/** Opens the shortcut `labelKey` on the Guardian Home card of the candidate `name`. */
export function openShortcut(page, t, labelKey, name = 'Maryam') {
  const label = t(labelKey);
  return page
    .getByRole('button', {
      name: t('guardian.home.shortcutLabel', { label, name }),
    })
    .click();
}

export function returnToFamily(page, t) {
  return pressButton(page, t('guardian.area.backToFamily'));
}
