import { useState } from 'react';
import type { ProfileCard } from '../../utils/profileCards';
import SafetyMenu from '../safety/SafetyMenu';
import PagedList from '../shared/PagedList';
import ProfileCardsSkeleton from '../shared/ProfileCardsSkeleton';
import ReceivedInterestCard from './ReceivedInterestCard';
import { useInterestList } from './useInterestList';
import { useMarkInterestsRead } from './useMarkInterestsRead';

// A share of the viewport, because a card with large text can be taller than the screen.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 40 };

export default function ReceivedInterestsTab() {
  const { query, emptyState } = useInterestList('received');
  const handleViewableItemsChanged = useMarkInterestsRead(
    query.currentData?.pages,
  );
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
        skeleton={<ProfileCardsSkeleton />}
        renderItem={({ item }) => (
          <ReceivedInterestCard interest={item} onOpenMenu={openMenu} />
        )}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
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
