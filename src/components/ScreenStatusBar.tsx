import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import { StatusBar } from 'react-native';
import { TopBarHeightContext } from './TopBarHeightContext';

type Props = { contentColor: 'dark' | 'light' };

function FocusedStatusBar({ contentColor }: Props) {
  return useIsFocused() && <StatusBar barStyle={`${contentColor}-content`} />;
}

/** Navigators keep unfocused screens mounted, so only the focused one sets the style. */
export default function ScreenStatusBar({ contentColor }: Props) {
  const isInNavigator = use(NavigationContext) !== undefined;

  if (use(TopBarHeightContext) !== undefined) {
    return null;
  }
  return isInNavigator ? (
    <FocusedStatusBar contentColor={contentColor} />
  ) : (
    <StatusBar barStyle={`${contentColor}-content`} />
  );
}
