import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { InterestAction } from '../../api/interestsApi';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useActor } from '../../hooks/useActor';
import { useOutboxActions } from '../../hooks/useOutbox';
import { getCardName, type ProfileCard } from '../../utils/profileCards';
import { useInterestWording } from './useInterestWording';

const dialogIcons = { accept: MailCheck, decline: MailX, withdraw: Undo2 };

type Props = Omit<ComponentProps<typeof Button>, 'label' | 'onPress'> & {
  action: InterestAction;
  card: ProfileCard;
  interestId: string;
};

/** Queues `action`. Only a candidate's own acceptance needs no confirmation. */
export default function ResolveInterestButton({
  action,
  card,
  interestId,
  ...buttonProps
}: Props) {
  const { t } = useTranslation();
  const { actorQuery, isGuardian } = useActor();
  const { enqueueWrite } = useOutboxActions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const memberName = getCardName(card);
  const { role, values } = useInterestWording(memberName);
  const needsConfirmation = isGuardian || action !== 'accept';

  function queueAction() {
    setIsDialogOpen(false);
    enqueueWrite({
      type: 'resolveInterest',
      args: { ...actorQuery, action, interestId, otherProfileId: card.id },
      memberName,
    });
  }

  return (
    <>
      <Button
        {...buttonProps}
        label={t(`interests.actions.${action}`)}
        onPress={needsConfirmation ? () => setIsDialogOpen(true) : queueAction}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        icon={dialogIcons[action]}
        title={t(`interests.confirm.${action}.title`)}
        message={t(`interests.confirm.${action}.${role}`, values)}
        confirmLabel={t(`interests.actions.${action}`)}
        confirmVariant={action === 'accept' ? 'success' : 'primary'}
        onConfirm={queueAction}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
