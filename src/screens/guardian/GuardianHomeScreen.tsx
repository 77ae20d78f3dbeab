import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  countLinks,
  useListLinkedCandidatesQuery,
} from '../../api/linkedCandidatesApi';
import Screen from '../../components/Screen';
import { colors, spacing } from '../../constants/theme';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import QueryView from '../shared/QueryView';
import StaleDataNote from '../shared/StaleDataNote';
import CandidateCardsSkeleton from './CandidateCardsSkeleton';
import GuardianHomeHeader, { CARD_OVERLAP } from './GuardianHomeHeader';
import LinkedCandidateList from './LinkedCandidateList';

export default function GuardianHomeScreen() {
  const insets = useSafeAreaInsets();
  const linksQuery = useListLinkedCandidatesQuery();
  const refreshControl = useRefreshControl(linksQuery.refetch);
  const scrollRef = useRef<ScrollView>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const { currentData, error, isFetching } = linksQuery;
  const hasLoadFailed =
    currentData === undefined && error !== undefined && !isFetching;
  const hasNoLinks = currentData !== undefined && countLinks(currentData) === 0;

  // The first candidate's card must not inherit the scroll offset of FirstRunCard.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasNoLinks]);

  return (
    <Screen
      background="backgroundGrouped"
      edges={['bottom']}
      gutter="none"
      statusBarStyle="light"
    >
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y !== 0)
        }
        contentContainerStyle={styles.content}
      >
        <GuardianHomeHeader links={currentData} isAboveCard={!hasLoadFailed} />
        <QueryView
          query={linksQuery}
          skeleton={
            <View style={styles.cards}>
              <CandidateCardsSkeleton />
            </View>
          }
        >
          {links => (
            <View style={styles.cards}>
              <StaleDataNote query={linksQuery} isPinned />
              <LinkedCandidateList links={links} />
            </View>
          )}
        </QueryView>
      </ScrollView>
      {/* Keeps the light status bar legible once the gradient has scrolled out of view. */}
      {isScrolled && (
        <View style={[styles.statusBarBackground, { height: insets.top }]} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  cards: {
    gap: spacing.md,
    marginTop: -CARD_OVERLAP,
    paddingHorizontal: spacing.lg,
  },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    backgroundColor: colors.primaryDark,
  },
});
