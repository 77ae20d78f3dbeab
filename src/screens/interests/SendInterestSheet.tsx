import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Send from 'lucide-react-native/icons/send';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { limits } from '../../constants/limits.generated';
import { useMe } from '../../hooks/useMe';
import { getCardName, type ProfileCard } from '../../utils/profileCards';
import { countCodePoints } from '../../utils/text';
import InterestQuotaRow from './InterestQuotaRow';
import SendInterestOutcome from './SendInterestOutcome';
import { useInterestWording } from './useInterestWording';
import { useSendInterest } from './useSendInterest';

const MAX_NOTE_LENGTH = limits.SendInterestRequest.note.maxLength;

type Props = { card: ProfileCard; isOpen: boolean; onClose: () => void };

export default function SendInterestSheet({ card, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useMe();
  const memberName = getCardName(card);
  const { role, values } = useInterestWording(memberName);
  const {
    outcome,
    note,
    error,
    isSending,
    setNote,
    submitInterest,
    resetSheet,
  } = useSendInterest(card.id, memberName, isOpen);
  const afterCloseRef = useRef<() => void>(undefined);
  const isNoteTooLong = countCodePoints(note) > MAX_NOTE_LENGTH;
  const canBuyPremium = user.role === 'candidate' && !user.isPremium;

  function closeAndRun(callback: () => void) {
    afterCloseRef.current = callback;
    onClose();
  }

  function handleClosed() {
    resetSheet();
    afterCloseRef.current?.();
    afterCloseRef.current = undefined;
  }

  function openReceived() {
    navigation.navigate(
      'Tabs',
      { screen: 'Interests', params: { screen: 'Received' } },
      { pop: true },
    );
  }

  const closeButton = (
    <Button
      label={t('common.close')}
      variant="text"
      size="compact"
      onPress={onClose}
    />
  );

  function renderFooter() {
    if (outcome === null) {
      return (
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
            isBusy={isSending}
            isDisabled={isNoteTooLong}
            onPress={submitInterest}
          />
        </>
      );
    }
    if (outcome === 'crossed') {
      return (
        <>
          <Button
            label={t('interests.sheet.crossed.action')}
            onPress={() => closeAndRun(openReceived)}
          />
          {closeButton}
        </>
      );
    }
    if (outcome === 'limit' && canBuyPremium) {
      return (
        <>
          <Button
            label={t('interests.sheet.limit.action')}
            icon={Crown}
            onPress={() => closeAndRun(() => navigation.navigate('Premium'))}
          />
          {closeButton}
        </>
      );
    }
    return <Button label={t('common.done')} onPress={onClose} />;
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={outcome ? undefined : t('interests.sheet.title', values)}
      message={
        outcome ? undefined : t(`interests.sheet.message.${role}`, values)
      }
      footer={renderFooter()}
      onClose={onClose}
      onClosed={handleClosed}
    >
      {outcome ? (
        <SendInterestOutcome outcome={outcome} memberName={memberName} />
      ) : (
        <>
          <TextField
            multiline
            label={t('interests.sheet.noteLabel')}
            placeholder={t('interests.sheet.notePlaceholder')}
            value={note}
            readOnly={isSending}
            maxCodePoints={MAX_NOTE_LENGTH}
            error={
              isNoteTooLong
                ? t('interests.sheet.noteTooLong', { maximum: MAX_NOTE_LENGTH })
                : undefined
            }
            onChangeText={setNote}
          />
          <InterestQuotaRow hasBackground />
        </>
      )}
    </Sheet>
  );
}
