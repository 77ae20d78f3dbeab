import { useNavigationState, useRoute } from '@react-navigation/native';

/** Unlike `canGoBack()`, the result does not change while another screen covers the caller. */
export function useIsRootScreen(): boolean {
  const { key } = useRoute();
  return useNavigationState(state => state.routes[0]?.key === key);
}
