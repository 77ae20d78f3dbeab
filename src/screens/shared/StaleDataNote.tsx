import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import Banner from '../../components/Banner';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { QueryResult } from './QueryView';

type Props = {
  query: QueryResult<unknown>;
  isFullBleed?: boolean;
  isPinned?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** States why the cached data of `query` may be out of date: no network, or a failed refetch. */
export default function StaleDataNote({ query, ...bannerProps }: Props) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(state => state.connection.isOffline);
  const isLargeText = useIsLargeText();
  const action = { label: t('common.retry'), onPress: query.refetch };

  if (isOffline) {
    return (
      <Banner
        tone="warning"
        icon={WifiOff}
        title={t('offline.note.title')}
        message={isLargeText ? undefined : t('offline.note.message')}
        action={action}
        {...bannerProps}
      />
    );
  }
  if (query.error === undefined || query.isFetching) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={getErrorMessage(query.error)}
      action={action}
      {...bannerProps}
    />
  );
}
