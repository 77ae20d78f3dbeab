import UsersRound from 'lucide-react-native/icons/users-round';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Pill from '../../components/Pill';
import ScoreBadge from '../../components/ScoreBadge';
import VerifiedPill from '../../components/VerifiedPill';
import { spacing } from '../../constants/theme';
import type { VisibleProfileCard } from '../../utils/profileCards';
import ProfilePhoto from './ProfilePhoto';

export const CARD_PHOTO_ASPECT_RATIO = 6 / 5;

type Props = PropsWithChildren<{
  card: VisibleProfileCard;
  aspectRatio?: number;
}>;

/** The photo of a list card with its badges. `children` are drawn over it and position themselves. */
export default function ProfileCardPhoto({
  card,
  aspectRatio = CARD_PHOTO_ASPECT_RATIO,
  children,
}: Props) {
  const { t } = useTranslation();

  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <ProfilePhoto card={card} layout="card" />
      <View style={styles.badges}>
        <VerifiedPill isOnPhoto />
        {card.access === 'full' && (
          <View style={styles.bottomBadges}>
            <ScoreBadge
              score={card.valuesScore}
              style={card.hasGuardian && styles.narrowScore}
            />
            {card.hasGuardian && (
              <Pill
                label={t('discover.card.guardianInvolved')}
                icon={UsersRound}
                size="compact"
                foreground="info"
                background="surface"
                isOnPhoto
                style={styles.guardianPill}
              />
            )}
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%' },
  badges: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
  bottomBadges: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  narrowScore: { maxWidth: '55%' },
  guardianPill: { flexShrink: 1 },
});
