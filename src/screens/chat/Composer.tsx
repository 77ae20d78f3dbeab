import { nanoid } from '@reduxjs/toolkit';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChatResponse } from '../../api/schema.generated';
import AppTextInput from '../../components/AppTextInput';
import CharacterCounter from '../../components/CharacterCounter';
import FieldError from '../../components/FieldError';
import IconButton from '../../components/IconButton';
import { limits } from '../../constants/limits.generated';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  DISABLED_OPACITY,
  spacing,
} from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useOutboxActions } from '../../hooks/useOutbox';
import { draftChanged } from '../../store/chatDraftsSlice';
import { getCardName } from '../../utils/profileCards';
import { countCodePoints } from '../../utils/text';

const MAX_LENGTH = limits.SendMessageRequest.body.maxLength;
const COUNTER_THRESHOLD = MAX_LENGTH * 0.9;
const CONTROL_HEIGHT = 48;

type Props = { chat: ChatResponse };

export default function Composer({ chat }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { enqueueWrite } = useOutboxActions();
  const interestId = chat.interest.id;
  const isDisabled = !chat.state.canSend;
  const draft = useAppSelector(
    state => state.chatDrafts.textByInterestId[interestId] ?? '',
  );
  const body = draft.trim();
  const bodyLength = countCodePoints(body);
  const isTooLong = bodyLength > MAX_LENGTH;

  function setDraft(text: string) {
    dispatch(draftChanged({ interestId, text }));
  }

  function sendDraft() {
    enqueueWrite({
      type: 'sendMessage',
      args: { clientId: nanoid(), interestId, body },
      memberName: getCardName(chat.otherProfile),
    });
    setDraft('');
  }

  return (
    <View style={styles.composer}>
      {bodyLength >= COUNTER_THRESHOLD && (
        <View style={styles.lengthNote}>
          <View style={styles.error}>
            <FieldError
              message={isTooLong ? t('chat.composer.tooLong') : undefined}
            />
          </View>
          <CharacterCounter text={body} maximum={MAX_LENGTH} />
        </View>
      )}
      <View style={styles.row}>
        <AppTextInput
          aria-label={t('chat.composer.placeholder')}
          aria-disabled={isDisabled}
          placeholder={t('chat.composer.placeholder')}
          value={draft}
          onChangeText={setDraft}
          readOnly={isDisabled}
          multiline
          // A larger placeholder would wrap.
          maxFontSizeMultiplier={
            draft === '' ? COMPACT_MAX_FONT_SCALE : undefined
          }
          style={[styles.input, isDisabled && styles.disabledInput]}
        />
        <IconButton
          icon={SendHorizontal}
          label={t('chat.composer.send')}
          variant="primary"
          size={CONTROL_HEIGHT}
          isDisabled={isDisabled || bodyLength === 0 || isTooLong}
          onPress={sendDraft}
          style={!isDisabled && !isTooLong && styles.undimmedButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  lengthNote: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  error: { flexGrow: 1, maxWidth: '100%' },
  input: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    maxHeight: 126,
    paddingHorizontal: 10,
    paddingVertical: 5,
    // Padding scrolls with a long draft, so the border keeps the text clear of the edges.
    borderWidth: spacing.sm,
    borderColor: colors.surfaceMuted,
    borderRadius: CONTROL_HEIGHT / 2,
    backgroundColor: colors.surfaceMuted,
  },
  // Only a restriction dims the button; an empty draft does not.
  undimmedButton: { opacity: 1 },
  disabledInput: { opacity: DISABLED_OPACITY },
});
