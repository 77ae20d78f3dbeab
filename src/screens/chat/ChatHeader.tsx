import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ChatResponse } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import BackButton from '../../components/BackButton';
import IconButton from '../../components/IconButton';
import Skeleton from '../../components/Skeleton';
import { colors, COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import SafetyMenu from '../safety/SafetyMenu';
import ChatHeaderProfile, { AVATAR_FRAME_SIZE } from './ChatHeaderProfile';

type Props = { chat?: ChatResponse; isLoading: boolean };

export default function ChatHeader({ chat, isLoading }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const height = useIsShortScreen() ? 56 : 68;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const placeholder = isLoading ? (
    <>
      <Skeleton
        width={AVATAR_FRAME_SIZE}
        height={AVATAR_FRAME_SIZE}
        color="trackOnPrimary"
      />
      <Skeleton width={120} height={16} color="trackOnPrimary" />
    </>
  ) : (
    <AppText
      role="heading"
      variant="header"
      color="onPrimary"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {t('chat.header.title')}
    </AppText>
  );

  return (
    <View
      style={[
        styles.header,
        { minHeight: insets.top + height, paddingTop: insets.top },
      ]}
    >
      <BackButton variant="onPrimary" onPress={navigation.goBack} />
      {chat ? (
        <>
          <ChatHeaderProfile card={chat.otherProfile} />
          <IconButton
            icon={EllipsisVertical}
            label={t('common.moreOptions')}
            variant="onPrimary"
            onPress={() => setIsMenuOpen(true)}
          />
          <SafetyMenu
            card={chat.otherProfile}
            interestId={
              chat.interest.status === 'accepted' ? chat.interest.id : undefined
            }
            isOpen={isMenuOpen}
            onClose={() => setIsMenuOpen(false)}
          />
        </>
      ) : (
        placeholder
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // The buttons' circles are inset by 3, which aligns them with the gutter.
    paddingHorizontal: 13,
    backgroundColor: colors.primary,
  },
});
