import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { ProfileChanges } from '../../api/schema.generated';
import type { ProfileStep } from '../../constants/profileSteps';
import type { ProfileForm, ProfileFormValues } from './profileForm';
import { getStepSchema } from './stepSchemas';

/** The form holds the values of every step, and validates and submits those of `step`. */
export function useProfileForm(
  step: ProfileStep,
  defaultValues: ProfileFormValues,
): ProfileForm {
  return useForm<ProfileFormValues, unknown, ProfileChanges>({
    defaultValues,
    resolver: (values, context, options) =>
      zodResolver(getStepSchema(step, values))(values, context, options),
  });
}
