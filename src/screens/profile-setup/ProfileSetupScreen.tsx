import { useState } from 'react';
import { getCountry } from 'react-native-localize';
import { PROFILE_STEPS, type ProfileStep } from '../../constants/profileSteps';
import { useMe } from '../../hooks/useMe';
import { createFormValues, type ProfileFormValues } from './profileForm';
import SetupStep from './SetupStep';

type UnsavedValuesByStep = Partial<Record<ProfileStep, ProfileFormValues>>;

export default function ProfileSetupScreen() {
  const { profile } = useMe();
  const [selectedStep, setSelectedStep] = useState<ProfileStep>();
  const [unsavedValues, setUnsavedValues] = useState<UnsavedValuesByStep>({});
  // Derived on each render, because the cached profile at startup can be stale.
  const step =
    selectedStep ?? PROFILE_STEPS[profile?.completedSteps ?? 0] ?? 'about';
  const stepIndex = PROFILE_STEPS.indexOf(step);
  const savedValues = createFormValues(profile ?? { country: getCountry() });

  function showPreviousStep(values: ProfileFormValues) {
    setUnsavedValues({ ...unsavedValues, [step]: values });
    setSelectedStep(PROFILE_STEPS[stepIndex - 1]);
  }

  function showNextStep() {
    setUnsavedValues(values => ({ ...values, [step]: undefined }));
    // The member can go back while the request is pending, and then stays on that step.
    setSelectedStep((currentStep = step) =>
      currentStep === step ? PROFILE_STEPS[stepIndex + 1] : currentStep,
    );
  }

  return (
    <SetupStep
      key={step}
      step={step}
      // The saved gender selects the hijab or the beard question.
      initialValues={{
        ...savedValues,
        ...unsavedValues[step],
        gender: savedValues.gender,
      }}
      onBack={stepIndex > 0 ? showPreviousStep : undefined}
      onSaved={showNextStep}
    />
  );
}
