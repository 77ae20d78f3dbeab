import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LinkedCandidate } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import UserText from '../../components/UserText';
import { iconSizes, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { SearchScreenParams } from '../../navigation/types';
import WriteStatusNote from '../shared/WriteStatusNote';
import CandidatePills from './CandidatePills';
import CandidateShortcuts from './CandidateShortcuts';
import { useLinkRevocation } from './useLinkRevocation';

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

type Props = { candidate: LinkedCandidate };

export default function CandidateCard({ candidate }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { write } = useLinkRevocation(candidate);
  const { gender, profileId } = candidate;
  const relation = t(
    `guardian.relations.${inverseRelationships[candidate.relationship]}`,
    { context: gender },
  );
  const avatar = (
    <Avatar
      photo={candidate.mainPhoto}
      gender={gender}
      profileId={profileId}
      size={isLargeText ? 48 : 84}
      shape="square"
    />
  );

  function openCandidateArea(destination: SearchScreenParams) {
    navigation.navigate('CandidateArea', { profileId, ...destination });
  }

  return (
    <Card isPadded={false}>
      <Touchable
        onPress={() =>
          openCandidateArea({ screen: 'Tabs', params: { screen: 'Profile' } })
        }
        style={styles.summary}
      >
        {!isLargeText && avatar}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            {isLargeText ? (
              <>
                {avatar}
                <UserText variant="label" weight="bold" style={styles.title}>
                  {candidate.displayName}
                </UserText>
              </>
            ) : (
              <AppText variant="header" style={styles.title}>
                {t('common.nameAndAge', {
                  name: candidate.displayName,
                  age: candidate.age,
                })}
              </AppText>
            )}
            <Icon icon={ChevronRight} size={iconSizes.lg} color="textMuted" />
          </View>
          <AppText variant="secondary" color="textMuted">
            {t('guardian.home.relationAndCity', {
              relation,
              city: candidate.city,
            })}
          </AppText>
          <CandidatePills candidate={candidate} />
        </View>
      </Touchable>
      <Divider />
      <CandidateShortcuts candidate={candidate} onOpen={openCandidateArea} />
      <WriteStatusNote write={write} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  text: { flex: 1, gap: 2, paddingTop: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flexShrink: 1, marginEnd: 'auto' },
});
