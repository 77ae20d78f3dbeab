import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FullProfileCard } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Touchable from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { getCardSubtitle, getCardTitle } from '../../utils/profileCards';
import InterestStatusPill from '../interests/InterestStatusPill';
import ProfileCardPhoto from '../shared/ProfileCardPhoto';
import ShortlistButton from '../shortlist/ShortlistButton';
import SharedValuesRow from './SharedValuesRow';

type Props = { card: FullProfileCard };

export default function SuggestionCard({ card }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        accessibilityHint={t('discover.card.openHint')}
        onPress={() =>
          navigation.navigate('ProfileDetail', { profileId: card.id })
        }
        style={styles.content}
      >
        <View style={styles.body}>
          <View>
            <View style={styles.titleRow}>
              <AppText variant="section" style={styles.title}>
                {getCardTitle(card)}
              </AppText>
              <InterestStatusPill card={card} />
            </View>
            <AppText variant="secondary" color="textMuted" numberOfLines={2}>
              {getCardSubtitle(card, language)}
            </AppText>
          </View>
          {card.sharedValues.length > 0 && (
            <SharedValuesRow tags={card.sharedValues} />
          )}
        </View>
        <ProfileCardPhoto card={card} />
      </Touchable>
      <ShortlistButton
        card={card}
        variant="surface"
        style={styles.shortlistButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 14 },
  // The photo is drawn first, but a screen reader must read the name before the photo's badges.
  content: { flexDirection: 'column-reverse' },
  body: { gap: spacing.sm, padding: 14, paddingTop: 10 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexBasis: '45%', paddingVertical: 2 },
  shortlistButton: { position: 'absolute', top: 7, end: 7 },
});
