import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useCreateGuardianInviteMutation } from '../../api/guardianLinksApi';
import type { GuardianInvite } from '../../api/schema.generated';
import inviteIllustration from '../../assets/images/illustrations/guardian-invite.webp';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import FieldError from '../../components/FieldError';
import Illustration from '../../components/Illustration';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import InviteDetails from './InviteDetails';

type Props = {
  invite: GuardianInvite | null;
  /** The phone's time, in milliseconds, at which `invite` was received. */
  receivedAt: number;
};

export default function InviteCard({ invite, receivedAt }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [createInvite, { error, isLoading }] =
    useCreateGuardianInviteMutation();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  function replaceInvite() {
    setIsConfirmationOpen(false);
    createInvite();
  }

  return (
    <Card isTinted>
      {invite ? (
        <InviteDetails
          key={receivedAt}
          invite={invite}
          receivedAt={receivedAt}
          isBusy={isLoading}
          onCreate={createInvite}
          onReplace={() => setIsConfirmationOpen(true)}
        />
      ) : (
        <>
          <View style={styles.introduction}>
            {!isLargeText && (
              <Illustration source={inviteIllustration} maxHeight={104} />
            )}
            <View style={styles.text}>
              <AppText role="heading" variant="header">
                {t('guardian.invite.emptyTitle')}
              </AppText>
              <AppText variant="secondary" color="textMuted">
                {t('guardian.invite.emptyMessage')}
              </AppText>
            </View>
          </View>
          <Button
            label={t('guardian.invite.create')}
            icon={KeyRound}
            size="compact"
            isBusy={isLoading}
            onPress={createInvite}
          />
        </>
      )}
      {error && <FieldError message={getErrorMessage(error)} />}
      <ConfirmDialog
        isOpen={isConfirmationOpen}
        icon={RefreshCw}
        title={t('guardian.invite.replaceTitle')}
        message={t('guardian.invite.replaceMessage')}
        confirmLabel={t('guardian.invite.replaceConfirm')}
        onConfirm={replaceInvite}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
});
