import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ChatResponse } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import { useChatMembers, type ChatMembers } from './useChatMembers';

type Props = { chat: ChatResponse; style?: StyleProp<ViewStyle> };

export default function OpeningLine({ chat, style }: Props) {
  const { t } = useTranslation();
  const members = useChatMembers(chat);

  return (
    <View accessible style={style}>
      <AppText variant="secondary" color="textMuted" isCentered>
        {describeAcceptance(chat, members, t)}
      </AppText>
      <AppText variant="secondary" color="textMuted" isCentered>
        {t('chat.opening.guardianNote')}
      </AppText>
    </View>
  );
}

function describeAcceptance(
  { interest }: ChatResponse,
  { candidate, isGuardian, otherMember }: ChatMembers,
  t: TFunction,
): string {
  const isSent = interest.direction === 'sent';
  const values = isSent
    ? { ...otherMember, senderName: candidate.name }
    : { ...candidate, senderName: otherMember.name };
  if (isGuardian) {
    return t('chat.opening.accepted', values);
  }
  return isSent
    ? t('chat.opening.acceptedYours', values)
    : t('chat.opening.acceptedByYou', values);
}
