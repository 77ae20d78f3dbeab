import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import SwitchRow from '../../components/SwitchRow';
import { spacing } from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import EmptyRow from '../shared/EmptyRow';
import WriteStatusNote from '../shared/WriteStatusNote';
import { usePrivacySetting } from './usePrivacySetting';

export default function GuardianChatAccessSwitch() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { value, setValue, write } = usePrivacySetting('guardianChatAccess');
  const { profile } = useActor();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const isUnavailable = !value && !profile.hasGuardian;

  // Allowing access discloses the history and leaves a permanent notice, so it is confirmed first.
  function changeAccess(isAllowed: boolean) {
    if (isAllowed) {
      setIsConfirmationOpen(true);
    } else {
      setValue(false);
    }
  }

  function allowAccess() {
    setValue(true);
    setIsConfirmationOpen(false);
  }

  return (
    <>
      {isUnavailable ? (
        <>
          <EmptyRow
            icon={UsersRound}
            title={t('privacy.guardianChatAccess.withoutGuardianTitle')}
            message={t('privacy.guardianChatAccess.withoutGuardianMessage')}
          />
          <Button
            label={t('privacy.guardianChatAccess.linkGuardian')}
            variant="outline"
            size="compact"
            onPress={() => navigation.navigate('GuardianLink')}
            style={styles.linkButton}
          />
        </>
      ) : (
        <SwitchRow
          icon={UsersRound}
          title={t('privacy.guardianChatAccess.title')}
          description={t('privacy.guardianChatAccess.description')}
          value={value}
          onChange={changeAccess}
        />
      )}
      <WriteStatusNote write={write} />
      <ConfirmDialog
        isOpen={isConfirmationOpen}
        icon={UsersRound}
        title={t('privacy.guardianChatAccess.confirmTitle')}
        message={t('privacy.guardianChatAccess.confirmMessage')}
        confirmLabel={t('privacy.guardianChatAccess.confirm')}
        onConfirm={allowAccess}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  linkButton: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
