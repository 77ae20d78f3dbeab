import { useNavigation } from '@react-navigation/native';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import {
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
} from '../../api/notificationsApi';
import emptyNotificationsImage from '../../assets/images/illustrations/empty-notifications.webp';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SkeletonRows from '../../components/SkeletonRows';
import TabHeader from '../../components/TabHeader';
import { spacing } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { formatBadgeCount } from '../../utils/counts';
import { showErrorToast } from '../../utils/toast';
import PagedList from '../shared/PagedList';
import NotificationRow from './NotificationRow';
import { useOpenNotification } from './useOpenNotification';

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { badgeCounts, user } = useMe();
  const query = useListNotificationsInfiniteQuery();
  const [markAllRead, { isLoading: isMarkingRead }] =
    useMarkAllNotificationsReadMutation();
  const openNotification = useOpenNotification();
  const isGuardian = user.role === 'guardian';
  const unreadCount = badgeCounts.unreadNotificationCount;

  async function handleMarkAllRead() {
    const { error } = await markAllRead();
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  const headerProps = {
    title: t('common.tabs.notifications'),
    trailing: (
      <IconButton
        icon={Settings2}
        label={t('notifications.settings.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    ),
  };

  return (
    <Screen
      gutter="none"
      header={
        isGuardian ? (
          <TabHeader {...headerProps} />
        ) : (
          <Header {...headerProps} onBack={navigation.goBack} />
        )
      }
    >
      <PagedList
        query={query}
        skeleton={<SkeletonRows avatarSize={44} />}
        emptyState={{
          illustration: emptyNotificationsImage,
          title: t('notifications.empty.title'),
          message: t(
            `notifications.empty.${isGuardian ? 'guardian' : 'candidate'}`,
          ),
        }}
        ListHeaderComponent={
          unreadCount > 0 ? (
            <View style={styles.toolbar}>
              <AppText variant="label" color="textMuted">
                {t('notifications.unreadCount', {
                  count: unreadCount,
                  replace: { count: formatBadgeCount(unreadCount) },
                })}
              </AppText>
              <Button
                label={t('notifications.markAllRead')}
                variant="text"
                size="compact"
                isBusy={isMarkingRead}
                onPress={handleMarkAllRead}
              />
            </View>
          ) : null
        }
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={openNotification} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
});
