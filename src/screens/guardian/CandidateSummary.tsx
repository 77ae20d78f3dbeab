import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LinkedCandidate } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import UserText from '../../components/UserText';
import { iconSizes, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import CandidatePills from './CandidatePills';
import { useIsNarrowScreen } from './useIsNarrowScreen';

/** The candidate's relation to the guardian, by the guardian's relationship. */
const inverseRelationships = {
  father: 'child',
  mother: 'child',
  brother: 'sibling',
  sister: 'sibling',
  grandparent: 'grandchild',
  uncle: 'siblingChild',
  aunt: 'siblingChild',
  other_relative: 'relative',
  appointed_wali: 'ward',
} as const;

type Props = { candidate: LinkedCandidate; onPress: () => void };

/** With large text, omits the age and the city, which a guardian knows. */
export default function CandidateSummary({ candidate, onPress }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isCompact = useIsNarrowScreen() || isLargeText;
  const { age, city, displayName, gender } = candidate;
  const relation = t(
    `guardian.relations.${inverseRelationships[candidate.relationship]}`,
    { context: gender },
  );

  return (
    <Touchable onPress={() => onPress()} style={styles.summary}>
      <View style={[styles.row, isCompact && styles.centered]}>
        <Avatar
          photo={candidate.mainPhoto}
          gender={gender}
          profileId={candidate.profileId}
          size={isCompact ? 52 : 84}
          shape="square"
        />
        <View style={styles.text}>
          <View style={[styles.row, styles.centered]}>
            {isLargeText ? (
              <UserText variant="label" weight="bold" style={styles.title}>
                {displayName}
              </UserText>
            ) : (
              <AppText variant="header" style={styles.title}>
                {t('common.nameAndAge', { name: displayName, age })}
              </AppText>
            )}
            <Icon icon={ChevronRight} size={iconSizes.lg} color="textMuted" />
          </View>
          <AppText variant="secondary" color="textMuted">
            {isLargeText
              ? relation
              : t('guardian.home.relationAndCity', { relation, city })}
          </AppText>
          {!isCompact && <CandidatePills candidate={candidate} />}
        </View>
      </View>
      {isCompact && <CandidatePills candidate={candidate} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: 14 },
  row: { flexDirection: 'row', gap: spacing.md },
  centered: { alignItems: 'center' },
  text: { flex: 1, gap: 2, paddingTop: 1 },
  title: { flexShrink: 1, marginEnd: 'auto' },
});
