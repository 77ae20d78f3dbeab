import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LinkedCandidate } from '../../api/schema.generated';
import StatusPill from '../../components/StatusPill';
import VerifiedPill from '../../components/VerifiedPill';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatBadgeCount } from '../../utils/counts';

type Props = { candidate: LinkedCandidate };

/** With large text each pill takes a row, so only those that need attention are shown. */
export default function CandidatePills({ candidate }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { pendingInterestCount, verification } = candidate;

  return (
    <View style={styles.pills}>
      {verification === 'verified' ? (
        !isLargeText && <VerifiedPill />
      ) : (
        <StatusPill tone="warning" label={t('options.verification.none')} />
      )}
      {pendingInterestCount === 0 ? (
        !isLargeText && (
          <StatusPill label={t('guardian.home.noPendingInterests')} />
        )
      ) : (
        <StatusPill
          tone="solid"
          label={t('guardian.home.pendingInterests', {
            count: pendingInterestCount,
            replace: { count: formatBadgeCount(pendingInterestCount) },
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
