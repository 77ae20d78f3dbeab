import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getErrorMessage, type QueryError } from '../../api/errors';
import Banner from '../../components/Banner';
import { colors, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { staffStyles } from './staffStyles';

type Props = PropsWithChildren<{ actions: ReactNode; error?: QueryError }>;

/** Scrolling evidence above `actions`, which are fixed unless the text is large. */
export default function ReviewLayout({ actions, error, children }: Props) {
  const isLargeText = useIsLargeText();
  const footer = (
    <View style={styles.footer}>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      {actions}
    </View>
  );

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={staffStyles.sections}>{children}</View>
        {isLargeText && footer}
      </ScrollView>
      {!isLargeText && footer}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.borderCard,
  },
});
