import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getErrorMessage, type QueryError } from '../../api/errors';
import Banner from '../../components/Banner';
import { colors, spacing } from '../../constants/theme';

type Props = PropsWithChildren<{ actions?: ReactNode; error?: QueryError }>;

/** Scrolling evidence above fixed `actions`. */
export default function ReviewLayout({ actions, error, children }: Props) {
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {actions ? (
        <View style={styles.footer}>
          {error && (
            <Banner isPinned tone="error" message={getErrorMessage(error)} />
          )}
          {actions}
        </View>
      ) : null}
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
