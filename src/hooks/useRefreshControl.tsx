import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '../constants/theme';

/** Returns a pull-to-refresh control that spins only for a pull, not for a background refetch. */
export function useRefreshControl(
  refetch: () => PromiseLike<unknown>,
): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
