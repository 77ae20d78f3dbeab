import { pressButton } from './buttons';

export function sendPhotoRequest(api, requester, owner) {
  return api.sendRequest('POST', '/photo-requests', requester, {
    toProfileId: owner.profileId,
  });
}

export async function answerLatestPhotoRequest(api, owner, action) {
  const { items } = await api.sendRequest('GET', '/photo-requests', owner);
  return api.sendRequest(
    'POST',
    `/photo-requests/${items[0].id}/${action}`,
    owner,
  );
}

export async function chooseSafetyAction(page, t, action) {
  await pressButton(page, t('common.moreOptions'));
  await pressButton(page, t(`safety.menu.${action}`));
}

export function confirmBlockDialog(page, t, action, name) {
  const dialog = page.getByRole('dialog', {
    name: t(`safety.${action}.title`, { name }),
  });
  return pressButton(dialog, t(`safety.${action}.confirm`));
}
