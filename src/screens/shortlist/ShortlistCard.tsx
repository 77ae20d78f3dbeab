import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShortlistEntryResponse } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ScoreBadge from '../../components/ScoreBadge';
import { spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getCardName } from '../../utils/profileCards';
import InterestStatusPill from '../interests/InterestStatusPill';
import { useRelationship } from '../interests/useRelationship';
import ProfileAvatar from '../shared/ProfileAvatar';
import ProfileRow from '../shared/ProfileRow';
import ShortlistButton from './ShortlistButton';

export const SHORTLIST_PHOTO_SIZE = 76;

type Props = { entry: ShortlistEntryResponse; onSendInterest(): void };

export default function ShortlistCard({ entry, onSendInterest }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useDateFormat();
  const isLargeText = useIsLargeText();
  const { card } = entry;
  const canSendInterest = useRelationship(card).state === 'none';

  function getAttribution() {
    if (entry.isAddedByViewer) {
      return t('shortlist.addedByYou');
    }
    return entry.addedByName === null
      ? t('shortlist.addedByFormerGuardian')
      : t('shortlist.addedBy', { name: entry.addedByName });
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <ProfileRow
        card={card}
        avatar={
          <ProfileAvatar
            card={card}
            size={isLargeText ? undefined : SHORTLIST_PHOTO_SIZE}
            shape="square"
          />
        }
        trailing={
          <ShortlistButton card={card} style={styles.shortlistButton} />
        }
        onPress={() =>
          navigation.navigate('ProfileDetail', { profileId: card.id })
        }
        style={styles.row}
      >
        {card.access === 'full' && (
          <ScoreBadge score={card.valuesScore} isCompact style={styles.score} />
        )}
      </ProfileRow>
      <Divider />
      <View style={[styles.footer, !isLargeText && styles.footerRow]}>
        <View style={styles.attribution}>
          <AppText variant="secondary" weight="medium" color="textBody">
            {getAttribution()}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatRelativeTime(entry.createdAt)}
          </AppText>
        </View>
        {canSendInterest ? (
          <Button
            label={t('interests.actions.send')}
            accessibilityLabel={t('shortlist.sendInterestTo', {
              name: getCardName(card),
            })}
            icon={Send}
            variant="outline"
            size="compact"
            onPress={onSendInterest}
          />
        ) : (
          <InterestStatusPill card={card} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  row: { alignItems: 'flex-start', gap: 0, paddingHorizontal: spacing.md },
  shortlistButton: { marginTop: -spacing.sm, marginEnd: -spacing.sm },
  score: { alignSelf: 'flex-start', marginTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  footerRow: { flexDirection: 'row', alignItems: 'center' },
  attribution: { flexGrow: 1, flexShrink: 1 },
});
