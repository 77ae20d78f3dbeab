const FREE_DAILY_LIMIT = 5;

/** Sends all of today's interests from the male candidate `sender`. */
export async function exhaustDailyLimit(api, sender) {
  for (let index = 0; index < FREE_DAILY_LIMIT; index++) {
    await api.sendInterest(sender, await api.createCandidate('female', 'Hana'));
  }
}

export async function listSentInterests(api, sender) {
  const page = await api.sendRequest('GET', '/interests?category=sent', sender);
  return page.items;
}

/** Opens the sheet from Profile Detail and types `note`. */
export async function writeInterestNote(page, t, note) {
  await page.getByRole('button', { name: t('interests.actions.send') }).click();
  await page
    .getByRole('textbox', { name: t('interests.sheet.noteLabel') })
    .fill(note);
}
