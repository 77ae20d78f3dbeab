import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLanguage } from '../../hooks/useLanguage';
import {
  getCardSubtitle,
  getCardTitle,
  type ProfileCard,
} from '../../utils/profileCards';
import ProfileCardPhoto from './ProfileCardPhoto';

/** A longer title needs the whole line, so the status pill follows the subtitle. */
const MAX_INLINE_TITLE_LENGTH = 16;

type Props = PropsWithChildren<{
  card: ProfileCard;
  photoAspectRatio?: number;
  /** Drawn over the top end corner of the photo. */
  cornerButton: ReactNode;
  statusPill: ReactNode;
}>;

/** The top of a list card, which opens the profile. `children` follow the subtitle. */
export default function ProfileCardSummary({
  card,
  photoAspectRatio,
  cornerButton,
  statusPill,
  children,
}: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const title = getCardTitle(card);
  const isPillInline =
    !useIsLargeText() && title.length <= MAX_INLINE_TITLE_LENGTH;

  return (
    <View>
      <Touchable
        accessibilityHint={t('discover.card.openHint')}
        onPress={() =>
          navigation.navigate('ProfileDetail', { profileId: card.id })
        }
        style={styles.content}
      >
        <View style={styles.body}>
          <View style={styles.heading}>
            <View style={styles.titleRow}>
              <AppText variant="section" style={styles.title}>
                {title}
              </AppText>
              {isPillInline && statusPill}
            </View>
            <AppText variant="secondary" color="textMuted">
              {getCardSubtitle(card, language)}
            </AppText>
          </View>
          {!isPillInline && statusPill}
          {children}
        </View>
        {card.access !== 'unavailable' && (
          <ProfileCardPhoto card={card} aspectRatio={photoAspectRatio} />
        )}
      </Touchable>
      <View style={styles.cornerButton}>{cornerButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The photo is drawn first, but a screen reader must read the name before the photo's badges.
  content: { flexDirection: 'column-reverse' },
  body: {
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: 14,
    paddingTop: 10,
  },
  heading: { alignSelf: 'stretch' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: 2 },
  cornerButton: { position: 'absolute', top: 7, end: 7 },
});
