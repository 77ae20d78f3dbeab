import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import UserText from '../../components/UserText';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
} from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLanguage } from '../../hooks/useLanguage';
import {
  getCardName,
  getCardSubtitle,
  type ProfileCard,
} from '../../utils/profileCards';
import ProfileAvatar from '../shared/ProfileAvatar';

export const AVATAR_FRAME_SIZE = 44;
const AVATAR_BORDER_WIDTH = 2;

type Props = { card: ProfileCard };

export default function ChatHeaderProfile({ card }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const language = useLanguage();
  const name = getCardName(card);
  const isAvailable = card.access !== 'unavailable';
  const details =
    card.access === 'full'
      ? t('chat.header.details', { age: card.age, city: card.city })
      : getCardSubtitle(card, language);

  return (
    <Touchable
      aria-label={
        isAvailable ? t('chat.header.openProfile', { name }) : undefined
      }
      disabled={!isAvailable}
      onPress={() =>
        navigation.navigate('ProfileDetail', { profileId: card.id })
      }
      style={styles.profile}
    >
      <View style={styles.avatarFrame}>
        <ProfileAvatar
          card={card}
          size={AVATAR_FRAME_SIZE - 2 * AVATAR_BORDER_WIDTH}
        />
      </View>
      <View style={styles.lines}>
        <View style={styles.nameLine}>
          <UserText
            variant="header"
            color="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.name}
          >
            {name}
          </UserText>
          {isAvailable && (
            <Icon icon={BadgeCheck} size={17} color="onPrimary" />
          )}
        </View>
        {!isLargeText && (
          <AppText variant="secondary" color="onPrimary" numberOfLines={1}>
            {details}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  profile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  avatarFrame: {
    padding: AVATAR_BORDER_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
  lines: { flex: 1, paddingVertical: spacing.xs },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
