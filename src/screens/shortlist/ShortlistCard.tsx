import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import type { ShortlistEntryResponse } from '../../api/schema.generated';
import Button from '../../components/Button';
import { getCardName } from '../../utils/profileCards';
import InterestStatusPill from '../interests/InterestStatusPill';
import { useRelationship } from '../interests/useRelationship';
import ProfileRowCard from '../shared/ProfileRowCard';
import ProfileRowFooter from '../shared/ProfileRowFooter';
import ShortlistButton from './ShortlistButton';

type Props = { entry: ShortlistEntryResponse; onSendInterest(): void };

export default function ShortlistCard({ entry, onSendInterest }: Props) {
  const { t } = useTranslation();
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
    <ProfileRowCard card={card} cornerButton={<ShortlistButton card={card} />}>
      <ProfileRowFooter label={getAttribution()} timestamp={entry.createdAt}>
        {canSendInterest ? (
          <Button
            label={t('interests.actions.send')}
            accessibilityLabel={t('shortlist.sendInterestTo', {
              name: getCardName(card),
            })}
            icon={Send}
            variant="outline"
            size="compact"
            isPinned
            onPress={onSendInterest}
          />
        ) : (
          <InterestStatusPill card={card} />
        )}
      </ProfileRowFooter>
    </ProfileRowCard>
  );
}
