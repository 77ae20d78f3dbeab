import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
} from '../../constants/theme';
import type { SignInMethod } from '../../utils/identifiers';
import { signInMethodIcons } from './signInMethodIcons';

const METHODS: SignInMethod[] = ['phone', 'email'];

type Props = { value: SignInMethod; onChange: (method: SignInMethod) => void };

export default function SignInMethodTabs({ value, onChange }: Props) {
  const { t } = useTranslation();

  function renderTab(method: SignInMethod) {
    const isSelected = method === value;
    const color = isSelected ? 'primary' : 'textMuted';

    return (
      <Touchable
        key={method}
        role="tab"
        aria-selected={isSelected}
        onPress={() => onChange(method)}
        style={styles.tab}
      >
        <View style={[styles.pill, isSelected && styles.selectedPill]}>
          <Icon icon={signInMethodIcons[method]} color={color} />
          <AppText
            variant="label"
            weight={isSelected ? 'semiBold' : 'medium'}
            color={color}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t(`auth.signIn.${method}.tab`)}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={styles.track}>
      {METHODS.map(renderTab)}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.primaryTintBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, padding: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 40,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.bubbleOutgoing },
});
