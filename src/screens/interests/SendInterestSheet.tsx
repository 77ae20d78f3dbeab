import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { limits } from '../../constants/limits.generated';
import { useActor } from '../../hooks/useActor';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { getCardName, type ProfileCard } from '../../utils/profileCards';
import { countCodePoints } from '../../utils/text';
import InterestQuotaRow from './InterestQuotaRow';
import SendOutcomeButtons from './SendOutcomeButtons';
import SendOutcomeMessage, { type SendOutcome } from './SendOutcomeMessage';
import { useInterestWording } from './useInterestWording';
import { useSendInterest, type SendStatus } from './useSendInterest';

const MAX_NOTE_LENGTH = limits.SendInterestRequest.note.maxLength;

type Props = { card: ProfileCard; isOpen: boolean; onClose: () => void };

export default function SendInterestSheet({ card, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const { interestQuota } = useActor();
  const isOffline = useAppSelector(state => state.connection.isOffline);
  const memberName = getCardName(card);
  const { role, values } = useInterestWording(memberName);
  const { status, error, sendInterest, resetStatus } = useSendInterest(card);
  // Keyed by profile id, because Shortlist opens one sheet for all of its members.
  const [notes, setNotes] = useState<Partial<Record<string, string>>>({});
  const { closeSheet, runDeferredAction } = useDeferredAction(onClose);
  const note = notes[card.id] ?? '';
  const isNoteTooLong = countCodePoints(note) > MAX_NOTE_LENGTH;
  // Offline, the cached quota can be from an earlier day, so the server decides later.
  const isAtLimit = interestQuota.remainingInterestCount === 0 && !isOffline;
  const outcome = getOutcome(status, isAtLimit);

  function setNote(text: string) {
    setNotes({ ...notes, [card.id]: text });
  }

  function handleClosed() {
    if (status === 'sent' || status === 'waiting') {
      setNote('');
    }
    resetStatus();
    runDeferredAction();
  }

  const sheetProps = { isOpen, onClose, onClosed: handleClosed };

  if (outcome !== null) {
    return (
      <Sheet
        {...sheetProps}
        footer={<SendOutcomeButtons outcome={outcome} onClose={closeSheet} />}
      >
        <SendOutcomeMessage outcome={outcome} memberName={memberName} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      title={t('interests.sheet.title', values)}
      message={t(`interests.sheet.message.${role}`, values)}
      footer={
        <>
          {error && (
            <Banner
              tone="error"
              title={t('interests.writes.send.failed')}
              message={getErrorMessage(error)}
            />
          )}
          <Button
            label={t('interests.actions.send')}
            icon={Send}
            isBusy={status === 'sending'}
            isDisabled={isNoteTooLong}
            onPress={() => sendInterest(note)}
          />
        </>
      }
    >
      <TextField
        multiline
        label={t('interests.sheet.noteLabel')}
        placeholder={t('interests.sheet.notePlaceholder')}
        value={note}
        readOnly={status === 'sending'}
        maxCodePoints={MAX_NOTE_LENGTH}
        error={
          isNoteTooLong
            ? t('interests.sheet.noteTooLong', { maximum: MAX_NOTE_LENGTH })
            : undefined
        }
        onChangeText={setNote}
      />
      <InterestQuotaRow />
    </Sheet>
  );
}

/** Returns null while the form is shown. */
function getOutcome(
  status: SendStatus,
  isAtLimit: boolean,
): SendOutcome | null {
  switch (status) {
    case 'sending':
      return null;
    case 'idle':
    case 'failed':
      return isAtLimit ? 'limit' : null;
    default:
      return status;
  }
}
