import { join } from 'node:path';
import { expect } from '@playwright/test';
import { pressButton } from './buttons';
import { createNewAccount } from './signIn';

const STEP_BODIES = {
  basics: {
    displayName: 'Maryam',
    gender: 'female',
    dob: '1999-03-01',
    country: 'GB',
    city: 'Manchester',
  },
  faith: {
    sect: 'sunni',
    maritalHistory: 'never',
    prayer: 'always',
    hijab: 'hijab',
    values: ['praying_together', 'caring_for_parents', 'own_home'],
  },
  career: { education: 'Master of Pharmacy', occupation: 'Pharmacist' },
  about: {
    about: 'Hoping to build a calm, generous home, close to both our families.',
    prefAgeMin: 26,
    prefAgeMax: 33,
    prefCountries: ['GB'],
  },
};

/** Returns a new candidate who has saved the first `stepCount` steps through the API. */
export async function createDraftCandidate(api, stepCount) {
  const member = await createNewAccount(api);
  await api.sendRequest('PUT', '/me/role/candidate', member, {
    isMuslimSeekingMarriage: true,
    acceptsTerms: true,
    allowsReligiousDataUse: true,
  });
  for (const [step, body] of Object.entries(STEP_BODIES).slice(0, stepCount)) {
    await api.sendRequest('PUT', `/profile/steps/${step}`, member, body);
  }
  return member;
}

export function getProfileTextField(page, t, fieldName) {
  return page.getByRole('textbox', {
    name: t(`profileSetup.labels.${fieldName}`),
  });
}

export function getProfileSelect(page, t, fieldName) {
  return page.getByRole('button', {
    name: t(`profileSetup.labels.${fieldName}`),
  });
}

export function getStepIndicator(page, t, stepNumber) {
  return page.getByText(
    t('profileSetup.progress', { current: stepNumber, total: 4 }),
  );
}

export async function pickBirthDate(page, t, dob) {
  await getProfileSelect(page, t, 'dob').click();
  await page.locator('input[type=date]').fill(dob);
  await pressButton(page, t('common.done'));
}

function chooseOption(scope, t, fieldName, value, gender) {
  return scope
    .getByRole('radio', {
      name: t(`options.${fieldName}.${value}`, { context: gender }),
      exact: true,
    })
    .click();
}

async function selectOption(page, t, fieldName, value, gender) {
  await getProfileSelect(page, t, fieldName).click();
  await chooseOption(page.getByRole('dialog'), t, fieldName, value, gender);
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Keeps the country that the locale preselects. */
export async function fillBasicsStep(page, t, overrides = {}) {
  const { displayName, gender, dob, city } = {
    ...STEP_BODIES.basics,
    ...overrides,
  };
  await getProfileTextField(page, t, 'displayName').fill(displayName);
  await chooseOption(page, t, 'gender', gender);
  await pickBirthDate(page, t, dob);
  await getProfileTextField(page, t, 'city').fill(city);
}

export async function fillFaithStep(
  page,
  t,
  { gender = 'female', values = STEP_BODIES.faith.values } = {},
) {
  await selectOption(page, t, 'sect', 'sunni', gender);
  await selectOption(page, t, 'maritalHistory', 'never', gender);
  await chooseOption(page, t, 'prayer', 'always');
  if (gender === 'female') {
    await selectOption(page, t, 'hijab', 'hijab');
  } else {
    await selectOption(page, t, 'beard', 'trimmed');
  }
  for (const tag of values) {
    await page
      .getByRole('checkbox', {
        name: t(`options.valueTag.${tag}`),
        exact: true,
      })
      .click();
  }
}

async function fillTextFields(page, t, valuesByFieldName) {
  for (const [fieldName, value] of Object.entries(valuesByFieldName)) {
    await getProfileTextField(page, t, fieldName).fill(String(value));
  }
}

export function fillCareerStep(page, t) {
  return fillTextFields(page, t, STEP_BODIES.career);
}

export function fillAboutStep(page, t) {
  const { about, prefAgeMin, prefAgeMax } = STEP_BODIES.about;
  return fillTextFields(page, t, { about, prefAgeMin, prefAgeMax });
}

/** Goes from step 1 to Photos. `overrides` may set displayName, gender, dob, city and values. */
export async function completeProfileSetup(page, t, overrides = {}) {
  for (const fillStep of [
    fillBasicsStep,
    fillFaithStep,
    fillCareerStep,
    fillAboutStep,
  ]) {
    await fillStep(page, t, overrides);
    await pressButton(page, t('common.continue'));
  }
}

export function getPortraitPath(portraitName) {
  return join(__dirname, `../../server/dev/portraits/${portraitName}.jpg`);
}

/** Picks `file` for the next empty slot of the Photos screen. */
export async function pickPhoto(page, t, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('photos.addNumberedPhoto', { number: 6 }));
  await (await fileChooser).setFiles(file);
}

/** Goes from Photos to Verification. */
export async function completePhotos(page, t, portraitName = 'female-01') {
  await pickPhoto(page, t, getPortraitPath(portraitName));
  await expect(
    page.getByRole('button', { name: t('photos.mainPhoto') }),
  ).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await pressButton(page, t('common.continue'));
}

export async function captureDocuments(page, t) {
  for (const type of ['idImage', 'selfie']) {
    await pressButton(page, t(`verification.documents.${type}.open`));
    await pressButton(page, t('verification.camera.capture'));
    await pressButton(page, t('verification.camera.accept'));
  }
}

export function getStageMessage(page, t, stage) {
  return page
    .getByText(t(`verification.stages.${stage}.message`))
    .filter({ visible: true });
}

/** Goes from Verification to the Profile tab, with the submission in review. */
export async function completeVerification(page, t) {
  await captureDocuments(page, t);
  await pressButton(page, t('verification.submit'));
  await pressButton(page, t('verification.viewProfile'));
}

/** Goes from Edit profile to the form of `step`. */
export function openProfileSection(page, t, step) {
  return page
    .getByRole('button', { name: t(`profileSetup.steps.${step}.title`) })
    .click();
}
