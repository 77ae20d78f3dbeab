import type { UseFormReturn } from 'react-hook-form';
import {
  getErrorMessage,
  isResponseError,
  translateServerError,
  type QueryError,
} from '../../api/errors';
import type { OwnProfile, ProfileChanges } from '../../api/schema.generated';
import type { ProfileStep } from '../../constants/profileSteps';

export type ProfileFieldName = keyof ProfileChanges;

type AgeFieldName = 'prefAgeMin' | 'prefAgeMax';

/** The form holds an age as the text that was typed. */
export type ProfileFormValues = Omit<ProfileChanges, AgeFieldName> &
  Partial<Record<AgeFieldName, string>>;

export type ProfileForm = UseFormReturn<
  ProfileFormValues,
  unknown,
  ProfileChanges
>;

/** In the order of the screen. */
const FIELD_NAMES_BY_STEP: Record<ProfileStep, ProfileFieldName[]> = {
  basics: ['displayName', 'gender', 'dob', 'country', 'city'],
  faith: ['sect', 'maritalHistory', 'prayer', 'hijab', 'beard', 'values'],
  career: ['education', 'occupation'],
  about: ['about', 'prefAgeMin', 'prefAgeMax', 'prefCountries'],
};

export function createFormValues(profile: ProfileChanges): ProfileFormValues {
  return {
    ...profile,
    prefAgeMin: profile.prefAgeMin?.toString(),
    prefAgeMax: profile.prefAgeMax?.toString(),
  };
}

export function hasStepChanges(
  step: ProfileStep,
  changes: ProfileChanges,
): boolean {
  return FIELD_NAMES_BY_STEP[step].some(name => name in changes);
}

/** Returns the fields of `step` whose value in `values` differs from that in `profile`. */
export function pickChangedFields(
  step: ProfileStep,
  values: ProfileChanges,
  profile: OwnProfile,
): ProfileChanges {
  const changes = { ...values };
  for (const name of FIELD_NAMES_BY_STEP[step]) {
    if (serializeValue(values[name]) === serializeValue(profile[name])) {
      delete changes[name];
    }
  }
  return changes;
}

/** The lists of a profile are unordered. */
function serializeValue(value: ProfileChanges[ProfileFieldName]): string {
  return JSON.stringify(
    Array.isArray(value) ? [...value].sort() : value ?? null,
  );
}

/** Shows `error` beside the fields of `step` that it names, or else above the submit button. */
export function showRequestError(
  form: ProfileForm,
  step: ProfileStep,
  error: QueryError,
): void {
  const validationErrors = isResponseError(error) ? error.validationErrors : [];
  let hasFieldError = false;
  for (const name of FIELD_NAMES_BY_STEP[step]) {
    const fieldError = validationErrors.find(({ field }) => field === name);
    if (fieldError) {
      form.setError(
        name,
        { message: translateServerError(fieldError) },
        { shouldFocus: !hasFieldError },
      );
      hasFieldError = true;
    }
  }
  if (!hasFieldError) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}
