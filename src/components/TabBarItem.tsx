import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  iconSizes,
  spacing,
} from '../constants/theme';
import { formatLabelWithCount } from '../utils/counts';
import AppText from './AppText';
import CountBadge from './CountBadge';
import Touchable from './Touchable';

type Props = {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
};

export default function TabBarItem({ options, isSelected, onPress }: Props) {
  const { title: label = '', tabBarIcon, tabBarBadge } = options;
  const badgeCount = Number(tabBarBadge ?? 0);
  const color = isSelected ? 'primary' : 'textMuted';

  return (
    <Touchable
      role="tab"
      aria-label={formatLabelWithCount(label, badgeCount)}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View aria-hidden>
        {tabBarIcon?.({
          focused: isSelected,
          color: colors[color],
          size: iconSizes.lg,
        })}
        <View style={styles.badge}>
          <CountBadge count={badgeCount} hasOutline />
        </View>
      </View>
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        isCentered
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 55,
    paddingTop: spacing.sm,
  },
  label: { alignSelf: 'stretch' },
  // Wider than the icon, so that a three-character count does not wrap.
  badge: {
    position: 'absolute',
    top: -8,
    start: 13,
    width: 44,
    alignItems: 'flex-start',
  },
});
