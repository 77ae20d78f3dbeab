import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import TabBarItem from './TabBarItem';

/** The navigator calls `tabBar` as a plain function, so this component must not use hooks. */
export default function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const paddingBottom = Math.max(insets.bottom, spacing.xs);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <TabBarItem
            key={route.key}
            options={descriptors[route.key]?.options ?? {}}
            isSelected={isSelected}
            onPress={selectTab}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.borderCard,
    backgroundColor: colors.surface,
  },
});
