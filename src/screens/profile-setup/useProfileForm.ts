import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { ProfileChanges } from '../../api/schema.generated';
import type { ProfileStep } from '../../constants/profileSteps';
import {
  createFormValues,
  type ProfileForm,
  type ProfileFormValues,
} from './profileForm';
import { getStepSchema } from './stepSchemas';

/** The form holds the values of every step, and validates and submits those of `step`. */
export function useProfileForm(
  step: ProfileStep,
  initialValues: ProfileChanges,
): ProfileForm {
  return useForm<ProfileFormValues, unknown, ProfileChanges>({
    defaultValues: createFormValues(initialValues),
    resolver: (values, context, options) =>
      zodResolver(getStepSchema(step, values))(values, context, options),
  });
}
