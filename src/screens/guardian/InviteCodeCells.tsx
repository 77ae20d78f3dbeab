import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import AppText from '../../components/AppText';
import { colors, radii } from '../../constants/theme';
import { useIsRtl } from '../../hooks/useIsRtl';
import { INVITE_CODE_GROUP_LENGTH, INVITE_CODE_LENGTH } from './inviteCode';

const MIN_REGULAR_SCREEN_WIDTH = 360;

type Props = ViewProps & {
  code: string;
  variant?: 'valid' | 'invalid' | 'expired';
  focusedIndex?: number;
};

/** One cell for each character of `code`, left to right in every language. */
export default function InviteCodeCells({
  code,
  variant = 'valid',
  focusedIndex,
  ...viewProps
}: Props) {
  const isRtl = useIsRtl();
  const isNarrowScreen = useWindowDimensions().width < MIN_REGULAR_SCREEN_WIDTH;

  return (
    <View style={[styles.row, isRtl && styles.reversedRow]} {...viewProps}>
      {Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            styles[variant],
            index === focusedIndex && styles.focused,
            index === INVITE_CODE_GROUP_LENGTH &&
              (isRtl ? styles.reversedGroupStart : styles.groupStart),
          ]}
        >
          <AppText
            variant={isNarrowScreen ? 'sheetTitle' : 'title'}
            language="en"
            color={variant === 'expired' ? 'textMuted' : 'primaryDark'}
            // Eight larger characters do not fit the width of a small phone.
            allowFontScaling={false}
          >
            {code[index]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  reversedRow: { flexDirection: 'row-reverse' },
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
  groupStart: { marginStart: 8 },
  reversedGroupStart: { marginEnd: 8 },
});
