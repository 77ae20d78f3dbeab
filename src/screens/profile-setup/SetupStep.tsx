import { useTranslation } from 'react-i18next';
import { useSaveSetupStepMutation } from '../../api/ownProfileApi';
import type { ProfileChanges } from '../../api/schema.generated';
import Button from '../../components/Button';
import { PROFILE_STEPS, type ProfileStep } from '../../constants/profileSteps';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { showRequestError, type ProfileFormValues } from './profileForm';
import SetupProgressHeader from './SetupProgressHeader';
import StepForm from './StepForm';
import { useProfileForm } from './useProfileForm';

type Props = {
  step: ProfileStep;
  initialValues: ProfileFormValues;
  onBack?(unsavedValues: ProfileFormValues): void;
  onSaved(): void;
};

export default function SetupStep({
  step,
  initialValues,
  onBack,
  onSaved,
}: Props) {
  const { t } = useTranslation();
  const [saveSetupStep] = useSaveSetupStepMutation();
  const form = useProfileForm(step, initialValues);
  const { errors, isSubmitting } = form.formState;
  const goBack = onBack && (() => onBack(form.getValues()));
  useHardwareBack(goBack);

  async function saveStep(values: ProfileChanges) {
    const { error } = await saveSetupStep({ step, values });
    if (error) {
      showRequestError(form, step, error);
    } else {
      onSaved();
    }
  }

  return (
    <StepForm
      form={form}
      step={step}
      header={
        <SetupProgressHeader
          stepNumber={PROFILE_STEPS.indexOf(step) + 1}
          onBack={goBack}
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
