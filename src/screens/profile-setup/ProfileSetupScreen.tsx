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

  function leaveStep(targetIndex: number, valuesToKeep?: ProfileFormValues) {
    setUnsavedValues({ ...unsavedValues, [step]: valuesToKeep });
    setSelectedStep(PROFILE_STEPS[targetIndex]);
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
      onBack={
        stepIndex > 0 ? values => leaveStep(stepIndex - 1, values) : undefined
      }
      onSaved={() => leaveStep(stepIndex + 1)}
    />
  );
}
