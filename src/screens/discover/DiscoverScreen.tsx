import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import Wordmark from '../../components/Wordmark';
import { useActor } from '../../hooks/useActor';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useScreenCaptureProtection } from '../../hooks/useScreenCaptureProtection';
import NotificationBell from '../notifications/NotificationBell';
import UnverifiedView from '../shared/UnverifiedView';
import FilterChips from './FilterChips';
import FiltersButton from './FiltersButton';
import SuggestionList from './SuggestionList';

export default function DiscoverScreen() {
  const { verificationStage } = useActor().profile;
  const isVerified = verificationStage === 'verified';
  const isLargeText = useIsLargeText();
  useScreenCaptureProtection();

  const headerButtons = (
    <>
      <NotificationBell />
      {isVerified && <FiltersButton />}
    </>
  );

  return (
    <Screen
      gutter="none"
      header={<TabHeader leading={<Wordmark />} trailing={headerButtons} />}
    >
      {isVerified ? (
        <>
          {!isLargeText && <FilterChips />}
          <SuggestionList />
        </>
      ) : (
        <UnverifiedView stage={verificationStage} />
      )}
    </Screen>
  );
}
