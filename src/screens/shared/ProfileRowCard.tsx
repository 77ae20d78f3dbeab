import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ScoreBadge from '../../components/ScoreBadge';
import Touchable from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLanguage } from '../../hooks/useLanguage';
import {
  getCardSubtitle,
  getCardTitle,
  type ProfileCard,
} from '../../utils/profileCards';
import ProfileAvatar from './ProfileAvatar';

export const ROW_PHOTO_SIZE = 76;

type Props = PropsWithChildren<{
  card: ProfileCard;
  /** Defaults to the values score. */
  pills?: ReactNode;
  cornerButton?: ReactNode;
}>;

/**
 * The card of Shortlist, Sent and Accepted: a row that opens the profile, above the footer `children`.
 * With large text it omits the subtitle, so that a whole card fits on a small screen.
 */
export default function ProfileRowCard({
  card,
  pills,
  cornerButton,
  children,
}: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const title = (
    <AppText variant="section" style={styles.title}>
      {getCardTitle(card)}
    </AppText>
  );
  // The regular badge limits its font scale, so it stays on one line.
  const scoreBadge = card.access === 'full' && (
    <ScoreBadge score={card.valuesScore} isCompact={!isLargeText} />
  );

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        accessibilityHint={t('discover.card.openHint')}
        disabled={card.access === 'unavailable'}
        onPress={() =>
          navigation.navigate('ProfileDetail', { profileId: card.id })
        }
        style={styles.summary}
      >
        {isLargeText && title}
        <View style={styles.row}>
          <ProfileAvatar
            card={card}
            size={isLargeText ? undefined : ROW_PHOTO_SIZE}
            shape="square"
          />
          <View style={styles.text}>
            {!isLargeText && (
              <>
                {title}
                <AppText
                  variant="secondary"
                  color="textMuted"
                  numberOfLines={1}
                  style={styles.subtitle}
                >
                  {getCardSubtitle(card, language)}
                </AppText>
              </>
            )}
            <View style={styles.pills}>{pills ?? scoreBadge}</View>
          </View>
        </View>
      </Touchable>
      <View style={styles.cornerButton}>{cornerButton}</View>
      <Divider />
      <View style={styles.footer}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  summary: { gap: spacing.xs, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  // The padding clears the corner button.
  title: { paddingEnd: spacing.xl },
  subtitle: { marginBottom: 6 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cornerButton: { position: 'absolute', top: 2, end: spacing.xs },
  footer: { paddingHorizontal: spacing.md, paddingVertical: 10 },
});
