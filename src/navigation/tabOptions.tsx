import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';

export function createTabOptions(
  title: string,
  TabIcon: LucideIcon,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
    tabBarBadge: badgeCount > 0 ? badgeCount : undefined,
  };
}
