import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { countLinks } from '../../api/linkedCandidatesApi';
import type { LinkedCandidatesResponse } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import LatticeBackground from '../../components/LatticeBackground';
import LogoMark from '../../components/LogoMark';
import QuotaBar from '../../components/QuotaBar';
import Skeleton from '../../components/Skeleton';
import UserText from '../../components/UserText';
import { colors, COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMe } from '../../hooks/useMe';

/** The height of the gradient that the first card covers. */
export const CARD_OVERLAP = 50;

type Props = { links?: LinkedCandidatesResponse; isAboveCard: boolean };

export default function GuardianHomeHeader({ links, isAboveCard }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const { user } = useMe();

  return (
    <View
      style={[
        styles.header,
        isAboveCard && styles.overlapped,
        { paddingTop: insets.top + (isLargeText ? spacing.sm : 20) },
      ]}
    >
      <LatticeBackground />
      <View style={styles.row}>
        <View accessible role="heading" style={styles.greeting}>
          <AppText
            variant="bodyLarge"
            color="onPrimary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t('guardian.home.greeting')}
          </AppText>
          <UserText
            variant={isLargeText ? 'sheetTitle' : 'title'}
            color="onPrimary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {user.displayName ?? ''}
          </UserText>
        </View>
        <LogoMark size={44} variant="onPrimary" />
      </View>
      {isAboveCard && !isLargeText && <LinkQuota links={links} />}
    </View>
  );
}

function LinkQuota({ links }: Pick<Props, 'links'>) {
  const { t } = useTranslation();

  if (links === undefined) {
    return <Skeleton width={116} height={21} color="trackOnPrimary" />;
  }
  const linkCount = countLinks(links);
  if (linkCount === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <AppText variant="label" color="onPrimary" style={styles.count}>
        {t('guardian.home.candidateCount', {
          current: linkCount,
          maximum: links.maxCandidateCount,
        })}
      </AppText>
      <QuotaBar
        filledCount={linkCount}
        totalCount={links.maxCandidateCount}
        isOnPrimary
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xl,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
    backgroundColor: colors.primary,
  },
  overlapped: { paddingBottom: CARD_OVERLAP + spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  greeting: { flex: 1, alignItems: 'flex-start' },
  count: { flex: 1 },
});
