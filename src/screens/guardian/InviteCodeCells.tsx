import { StyleSheet, View, type ViewProps } from 'react-native';
import AppText from '../../components/AppText';
import { colors, radii, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsRtl } from '../../hooks/useIsRtl';
import { useIsNarrowScreen } from './useIsNarrowScreen';

const INDEX_GROUPS = [
  [0, 1, 2, 3],
  [4, 5, 6, 7],
];

type Props = ViewProps & {
  code: string;
  variant?: 'valid' | 'invalid' | 'expired';
  focusedIndex?: number;
};

/** One cell for each character of `code`, left to right in every language. With large text, each group has its own row. */
export default function InviteCodeCells({
  code,
  variant = 'valid',
  focusedIndex,
  ...viewProps
}: Props) {
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const rowStyle = useIsRtl() ? styles.reversedRow : styles.row;

  return (
    <View style={[styles.groups, rowStyle]} {...viewProps}>
      {INDEX_GROUPS.map((indexes, groupIndex) => (
        <View
          key={groupIndex}
          style={[styles.group, rowStyle, isLargeText && styles.fullWidth]}
        >
          {indexes.map(index => (
            <View
              key={index}
              style={[
                styles.cell,
                styles[variant],
                index === focusedIndex && styles.focused,
              ]}
            >
              <AppText
                variant={isNarrowScreen ? 'sheetTitle' : 'title'}
                language="en"
                color={variant === 'expired' ? 'textMuted' : 'primaryDark'}
                // Eight larger characters do not fit in one row.
                allowFontScaling={isLargeText}
              >
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  groups: { flexWrap: 'wrap', columnGap: 13, rowGap: spacing.sm },
  group: { flexGrow: 1, flexBasis: 0, gap: 5 },
  fullWidth: { flexBasis: '100%', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 52,
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  valid: { borderColor: colors.primaryTintBorder },
  invalid: { borderColor: colors.primary },
  expired: {
    borderColor: colors.borderInput,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
