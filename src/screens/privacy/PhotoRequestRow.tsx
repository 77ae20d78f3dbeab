import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PhotoRequestAction } from '../../api/photoRequestsApi';
import type { ReceivedPhotoRequest } from '../../api/schema.generated';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import StatusPill from '../../components/StatusPill';
import { spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOutboxActions, useOutboxItems } from '../../hooks/useOutbox';
import { getCardName } from '../../utils/profileCards';
import ProfileRow from '../shared/ProfileRow';
import WriteStatusNote from '../shared/WriteStatusNote';

const statusesByAction = { grant: 'granted', deny: 'denied' } as const;

type Props = { photoRequest: ReceivedPhotoRequest };

export default function PhotoRequestRow({ photoRequest }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useDateFormat();
  const { discardWrite, enqueueWrite } = useOutboxActions();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const write = useOutboxItems('answerPhotoRequest').find(
    item => item.args.photoRequestId === photoRequest.id,
  );
  const status =
    write === undefined || write.status === 'failed'
      ? photoRequest.status
      : statusesByAction[write.args.action];
  const { requester } = photoRequest;
  const name = getCardName(requester);

  function getSubtitle() {
    if (status !== 'pending') {
      return t(`privacy.photoRequests.${status}`);
    }
    const time = formatRelativeTime(photoRequest.createdAt);
    return requester.access === 'full'
      ? t('privacy.photoRequests.asked', {
          city: requester.city,
          time,
          context: requester.gender,
        })
      : t('privacy.photoRequests.askedByLockedProfile', { time });
  }

  function answerRequest(action: PhotoRequestAction) {
    // A grant that is revoked while it waits must never reach the server.
    if (write !== undefined) {
      discardWrite(write.id);
    }
    enqueueWrite({
      type: 'answerPhotoRequest',
      args: { photoRequestId: photoRequest.id, action },
      memberName: name,
    });
    setIsConfirmationOpen(false);
  }

  const trailingByStatus = {
    pending: (
      <StatusPill label={t('privacy.photoRequests.new')} tone="primary" />
    ),
    granted: (
      <Button
        label={t('privacy.photoRequests.revoke')}
        accessibilityLabel={t('privacy.photoRequests.revokeLabel', { name })}
        variant="text"
        onPress={() => setIsConfirmationOpen(true)}
      />
    ),
    denied: null,
  };

  return (
    <>
      <ProfileRow
        card={requester}
        subtitle={getSubtitle()}
        trailing={trailingByStatus[status]}
        onPress={() =>
          navigation.navigate('ProfileDetail', { profileId: requester.id })
        }
      />
      {status === 'pending' && (
        <ButtonRow style={styles.actions}>
          <Button
            label={t('privacy.photoRequests.deny')}
            accessibilityLabel={t('privacy.photoRequests.denyLabel', { name })}
            variant="neutral"
            size="compact"
            onPress={() => answerRequest('deny')}
          />
          <Button
            label={t('privacy.photoRequests.grant')}
            accessibilityLabel={t('privacy.photoRequests.grantLabel', { name })}
            variant="success"
            size="compact"
            onPress={() => answerRequest('grant')}
          />
        </ButtonRow>
      )}
      <WriteStatusNote write={write} />
      <ConfirmDialog
        isOpen={isConfirmationOpen}
        icon={EyeOff}
        title={t('privacy.photoRequests.revokeTitle', { name })}
        message={t('privacy.photoRequests.revokeMessage')}
        confirmLabel={t('privacy.photoRequests.revoke')}
        confirmVariant="destructive"
        onConfirm={() => answerRequest('deny')}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingBottom: 14 },
});
