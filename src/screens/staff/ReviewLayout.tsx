import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getErrorMessage, type QueryError } from '../../api/errors';
import Banner from '../../components/Banner';
import { colors, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

type Props = PropsWithChildren<{ actions?: ReactNode; error?: QueryError }>;

/** Scrolling evidence above `actions`, which are fixed unless the text is large. */
export default function ReviewLayout({ actions, error, children }: Props) {
  const isLargeText = useIsLargeText();
  const footer = actions ? (
    <View style={styles.footer}>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      {actions}
    </View>
  ) : null;

  return (
    <>
      <ScrollView tabIndex={0}>
        <View style={styles.content}>{children}</View>
        {isLargeText && footer}
      </ScrollView>
      {!isLargeText && footer}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.borderCard,
  },
});
