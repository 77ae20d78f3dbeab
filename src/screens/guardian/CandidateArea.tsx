import { useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useListLinkedCandidatesQuery } from '../../api/linkedCandidatesApi';
import { useGetMeQuery } from '../../api/meApi';
import SkeletonRows from '../../components/SkeletonRows';
import { TopBarHeightContext } from '../../components/TopBarHeightContext';
import { ActorQueryContext } from '../../hooks/useActor';
import QueryView from '../shared/QueryView';
import ActingForBar from './ActingForBar';
import { LinkedCandidateContext } from './LinkedCandidateContext';
import LinkEndedView from './LinkEndedView';

type Props = PropsWithChildren<{ profileId: string; onClose: () => void }>;

/** Renders `children` on behalf of the candidate `profileId`, for as long as the link is active. */
export default function CandidateArea({ profileId, onClose, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const actorQuery = useMemo(
    () => ({ actingProfileId: profileId }),
    [profileId],
  );
  const meQuery = useGetMeQuery(actorQuery);
  const { data: links } = useListLinkedCandidatesQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const candidate = links?.candidates.find(
    item => item.profileId === profileId,
  );
  const [barHeight, setBarHeight] = useState(0);
  // The state outlasts the cached candidate, which is erased when the link ends.
  const [knownName, setKnownName] = useState(candidate?.displayName);
  if (candidate !== undefined && candidate.displayName !== knownName) {
    setKnownName(candidate.displayName);
  }
  const name = knownName ?? t('guardian.area.unknownCandidate');

  if (links !== undefined && candidate === undefined) {
    return <LinkEndedView name={name} onClose={onClose} />;
  }
  return (
    <>
      <ActingForBar
        name={name}
        candidate={candidate}
        onClose={onClose}
        onHeightChange={setBarHeight}
      />
      {/* Each screen pads by the top inset, which its modals also need. The bar covers that padding. */}
      <View style={[styles.content, { marginTop: -insets.top }]}>
        <QueryView
          query={meQuery}
          skeleton={<SkeletonRows style={{ marginTop: insets.top }} />}
        >
          {() => (
            <TopBarHeightContext value={barHeight}>
              <ActorQueryContext value={actorQuery}>
                <LinkedCandidateContext value={candidate}>
                  {children}
                </LinkedCandidateContext>
              </ActorQueryContext>
            </TopBarHeightContext>
          )}
        </QueryView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
