import { useState } from 'react';
import type { ProfileCard } from '../../utils/profileCards';
import SafetyMenu from '../safety/SafetyMenu';
import PagedList from '../shared/PagedList';
import ProfileCardsSkeleton from '../shared/ProfileCardsSkeleton';
import ReceivedInterestCard, {
  RECEIVED_PHOTO_ASPECT_RATIO,
} from './ReceivedInterestCard';
import { useInterestList } from './useInterestList';

// A share of the viewport, because a card with large text can be taller than the screen.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 40 };

export default function ReceivedInterestsTab() {
  const { query, emptyState } = useInterestList('received');
  // Indexes, not items: the list reports no change when a new item takes a visible index.
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([]);
  const [menuCard, setMenuCard] = useState<ProfileCard>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openMenu(card: ProfileCard) {
    setMenuCard(card);
    setIsMenuOpen(true);
  }

  return (
    <>
      <PagedList
        query={query}
        emptyState={emptyState}
        skeleton={
          <ProfileCardsSkeleton
            photoAspectRatio={RECEIVED_PHOTO_ASPECT_RATIO}
          />
        }
        renderItem={({ item, index }) => (
          <ReceivedInterestCard
            interest={item}
            isVisible={visibleIndexes.includes(index)}
            onOpenMenu={openMenu}
          />
        )}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setVisibleIndexes(viewableItems.map(token => token.index))
        }
      />
      {menuCard && (
        <SafetyMenu
          key={menuCard.id}
          card={menuCard}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
