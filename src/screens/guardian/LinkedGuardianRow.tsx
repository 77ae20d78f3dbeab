import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkedGuardian } from '../../api/schema.generated';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconCircle from '../../components/IconCircle';
import MemberRow from '../../components/MemberRow';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import WriteStatusNote from '../shared/WriteStatusNote';
import { useLinkRevocation } from './useLinkRevocation';

type Props = { guardian: LinkedGuardian };

export default function LinkedGuardianRow({ guardian }: Props) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormat();
  const { write, revokeLink } = useLinkRevocation(guardian);
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const name = guardian.displayName;

  function confirmRevocation() {
    setIsConfirmationOpen(false);
    revokeLink();
  }

  return (
    <>
      <MemberRow
        avatar={!isLargeText && <IconCircle icon={UserRoundCheck} size={44} />}
        title={name}
        subtitle={t('guardian.link.linkedSince', {
          relationship: t(
            `options.guardianRelationship.${guardian.relationship}`,
          ),
          date: formatShortDate(guardian.linkedAt),
        })}
        trailing={
          <Button
            label={t('guardian.link.revoke')}
            accessibilityLabel={t('guardian.link.revokeLabel', { name })}
            variant="text"
            isDisabled={write !== undefined && write.status !== 'failed'}
            onPress={() => setIsConfirmationOpen(true)}
          />
        }
      />
      <WriteStatusNote write={write} />
      <ConfirmDialog
        isOpen={isConfirmationOpen}
        confirmVariant="destructive"
        icon={UserRoundX}
        title={t('guardian.link.revokeTitle', { name })}
        message={t('guardian.link.revokeMessage')}
        confirmLabel={t('guardian.link.revoke')}
        onConfirm={confirmRevocation}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </>
  );
}
