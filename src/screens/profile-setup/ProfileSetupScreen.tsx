import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountry } from 'react-native-localize';
import { useSaveSetupStepMutation } from '../../api/ownProfileApi';
import type { ProfileChanges } from '../../api/schema.generated';
import Button from '../../components/Button';
import { PROFILE_STEPS, type ProfileStep } from '../../constants/profileSteps';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useMe } from '../../hooks/useMe';
import { useOwnProfileQuery } from '../../hooks/useOwnProfileQuery';
import { showRequestError } from './profileForm';
import SetupProgressHeader from './SetupProgressHeader';
import StepForm from './StepForm';
import { useProfileForm } from './useProfileForm';

export default function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { profile } = useMe();
  const { refetch } = useOwnProfileQuery();
  const [saveSetupStep] = useSaveSetupStepMutation();
  const [step, setStep] = useState<ProfileStep>(
    PROFILE_STEPS[profile?.completedSteps ?? 0] ?? 'basics',
  );
  const form = useProfileForm(step, profile ?? { country: getCountry() });
  const { getValues, reset } = form;
  const { errors, isSubmitting } = form.formState;

  const stepIndex = PROFILE_STEPS.indexOf(step);
  const previousStep = PROFILE_STEPS[stepIndex - 1];
  const nextStep = PROFILE_STEPS[stepIndex + 1];
  const openPreviousStep = previousStep && (() => setStep(previousStep));
  useHardwareBack(openPreviousStep);

  // Keeps the values, and suspends validation until the new step is submitted.
  useEffect(() => reset(getValues()), [getValues, reset, step]);

  async function saveStep(values: ProfileChanges) {
    const { error } = await saveSetupStep({ step, values });
    if (error) {
      showRequestError(form, step, error);
    } else if (nextStep) {
      setStep(nextStep);
    } else {
      await finishSetup();
    }
  }

  /** The navigator replaces this screen once GET /me returns the complete profile. */
  async function finishSetup() {
    const { error } = await refetch();
    if (error) {
      showRequestError(form, step, error);
    }
  }

  return (
    <StepForm
      key={step}
      form={form}
      step={step}
      header={
        <SetupProgressHeader
          stepNumber={stepIndex + 1}
          onBack={openPreviousStep}
        />
      }
      submitButton={
        <Button
          label={t(errors.root ? 'common.retry' : 'common.continue')}
          isBusy={isSubmitting}
          onPress={form.handleSubmit(saveStep)}
        />
      }
    />
  );
}
