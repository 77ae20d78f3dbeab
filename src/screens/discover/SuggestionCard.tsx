import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FullProfileCard } from '../../api/schema.generated';
import Card from '../../components/Card';
import InterestStatusPill from '../interests/InterestStatusPill';
import GuardianLabel from '../shared/GuardianLabel';
import ProfileCardSummary from '../shared/ProfileCardSummary';
import ShortlistButton from '../shortlist/ShortlistButton';
import SharedValuesRow from './SharedValuesRow';

type Props = { card: FullProfileCard };

export default function SuggestionCard({ card }: Props) {
  const { t } = useTranslation();

  return (
    <Card isPadded={false} style={styles.card}>
      <ProfileCardSummary
        card={card}
        cornerButton={<ShortlistButton card={card} />}
        statusPill={<InterestStatusPill card={card} />}
      >
        {card.hasGuardian && (
          <GuardianLabel label={t('discover.card.guardianInvolved')} />
        )}
        {card.sharedValues.length > 0 && (
          <SharedValuesRow tags={card.sharedValues} />
        )}
      </ProfileCardSummary>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 14 },
});
