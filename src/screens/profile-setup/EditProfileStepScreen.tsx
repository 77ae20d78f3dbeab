import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProfileChanges } from '../../api/schema.generated';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Header from '../../components/Header';
import type { ScreenProps } from '../../navigation/types';
import { useOwnerWording } from '../profile/useOwnerWording';
import LeaveConfirmation from '../shared/LeaveConfirmation';
import StepForm from './StepForm';
import { useStepEdit } from './useStepEdit';

export default function EditProfileStepScreen({
  navigation,
  route,
}: ScreenProps<'EditProfileStep'>) {
  const { step } = route.params;
  const { t } = useTranslation();
  const wording = useOwnerWording();
  const { form, getChanges, requiresReverification, enqueueChanges } =
    useStepEdit(step);
  const [unconfirmedChanges, setUnconfirmedChanges] =
    useState<ProfileChanges>();
  const [isSaved, setIsSaved] = useState(false);

  // Runs after the render in which LeaveConfirmation stops blocking navigation.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function submitValues(values: ProfileChanges) {
    const changes = getChanges(values);
    if (requiresReverification(changes)) {
      setUnconfirmedChanges(changes);
    } else {
      saveChanges(changes);
    }
  }

  function saveChanges(changes: ProfileChanges) {
    enqueueChanges(changes);
    setUnconfirmedChanges(undefined);
    setIsSaved(true);
  }

  return (
    <>
      <StepForm
        form={form}
        step={step}
        header={
          <Header
            title={t('profileSetup.edit.title')}
            onBack={navigation.goBack}
          />
        }
        submitButton={
          <Button
            label={t('common.save')}
            onPress={form.handleSubmit(submitValues)}
          />
        }
      />
      <LeaveConfirmation
        isRequired={form.formState.isDirty && !isSaved}
        title={t('profileSetup.edit.unsaved.title')}
        message={t('profileSetup.edit.unsaved.message', wording)}
      />
      <ConfirmDialog
        isOpen={unconfirmedChanges !== undefined}
        icon={ShieldAlert}
        title={t('profileSetup.edit.identityWarning.title')}
        message={t('profileSetup.edit.identityWarning.message', wording)}
        confirmLabel={t('profileSetup.edit.identityWarning.confirm')}
        onConfirm={() => unconfirmedChanges && saveChanges(unconfirmedChanges)}
        onClose={() => setUnconfirmedChanges(undefined)}
      />
    </>
  );
}
