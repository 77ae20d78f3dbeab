import type { ParseKeys } from 'i18next';
import { z } from 'zod';
import {
  beardValues,
  genderValues,
  hijabValues,
  maritalHistoryValues,
  prayerValues,
  sectValues,
  valueTagValues,
  type ProfileChanges,
} from '../../api/schema.generated';
import { limits } from '../../constants/limits.generated';
import type { ProfileStep } from '../../constants/profileSteps';
import i18n from '../../i18n/i18n';
import { calculateAge } from '../../utils/dates';
import { countCodePoints, normalizeDigits } from '../../utils/text';
import type { ProfileFormValues } from './profileForm';

export const fieldLimits = limits.ProfileChanges;

/** The server bounds a member's age and a preferred age alike. */
const ageLimits = fieldLimits.prefAgeMin;

/** Translates at validation time, because the language can change after this module loads. */
function createErrorOptions(key: ParseKeys, values: object = {}) {
  return { error: () => i18n.t(key, { replace: values }) };
}

const choiceRequired = createErrorOptions('profileSetup.errors.choiceRequired');

type TextLimits = { minLength?: number; maxLength: number };

function addLengthChecks(schema: z.ZodString, textLimits: TextLimits) {
  const { minLength = 0, maxLength } = textLimits;
  return schema
    .refine(
      text => countCodePoints(text) >= minLength,
      createErrorOptions('profileSetup.errors.textTooShort', textLimits),
    )
    .refine(
      text => countCodePoints(text) <= maxLength,
      createErrorOptions('profileSetup.errors.textTooLong', textLimits),
    );
}

function createSingleLineSchema(
  name: 'displayName' | 'city' | 'education' | 'occupation',
) {
  const required = createErrorOptions(`profileSetup.errors.required.${name}`);
  const schema = z
    .string(required)
    .overwrite(text => text.replace(/\s+/g, ' '))
    .trim()
    .normalize('NFC')
    .nonempty(required);
  return addLengthChecks(schema, fieldLimits[name]);
}

const ageOutOfRange = createErrorOptions(
  'profileSetup.errors.ageOutOfRange',
  ageLimits,
);

const ageSchema = z
  .string(ageOutOfRange)
  .transform(text => Number(normalizeDigits(text)))
  .pipe(
    z
      .int(ageOutOfRange)
      .min(ageLimits.minimum, ageOutOfRange)
      .max(ageLimits.maximum, ageOutOfRange),
  );

const basicsSchema = z.object({
  displayName: createSingleLineSchema('displayName'),
  gender: z.enum(genderValues, choiceRequired),
  dob: z
    .string(createErrorOptions('profileSetup.errors.required.dob'))
    .refine(
      dob => calculateAge(dob) >= ageLimits.minimum,
      createErrorOptions('profileSetup.errors.underage', ageLimits),
    ),
  country: z.string(choiceRequired),
  city: createSingleLineSchema('city'),
});

const valueCountError = createErrorOptions(
  'profileSetup.errors.valueCount',
  fieldLimits.values,
);

const faithSchema = z.object({
  sect: z.enum(sectValues, choiceRequired),
  maritalHistory: z.enum(maritalHistoryValues, choiceRequired),
  prayer: z.enum(prayerValues, choiceRequired),
  values: z
    .array(z.enum(valueTagValues), valueCountError)
    .min(fieldLimits.values.minItems, valueCountError)
    .max(fieldLimits.values.maxItems, valueCountError),
});

const faithSchemasByGender = {
  female: faithSchema.extend({ hijab: z.enum(hijabValues, choiceRequired) }),
  male: faithSchema.extend({ beard: z.enum(beardValues, choiceRequired) }),
};

const careerSchema = z.object({
  education: createSingleLineSchema('education'),
  occupation: createSingleLineSchema('occupation'),
});

const aboutSchema = z
  .object({
    about: addLengthChecks(z.string().trim(), fieldLimits.about)
      .nullish()
      .transform(about => about ?? ''),
    prefAgeMin: ageSchema,
    prefAgeMax: ageSchema,
    prefCountries: z.array(z.string()).default([]),
  })
  .refine(({ prefAgeMin, prefAgeMax }) => prefAgeMin <= prefAgeMax, {
    ...createErrorOptions('profileSetup.errors.ageOrder'),
    path: ['prefAgeMax'],
  });

/** Returns the schema that validates the fields of `step` and omits all others. */
export function getStepSchema(
  step: ProfileStep,
  { gender }: ProfileFormValues,
): z.ZodType<ProfileChanges, ProfileFormValues> {
  switch (step) {
    case 'basics':
      return basicsSchema;
    case 'faith':
      return gender ? faithSchemasByGender[gender] : faithSchema;
    case 'career':
      return careerSchema;
    case 'about':
      return aboutSchema;
  }
}
