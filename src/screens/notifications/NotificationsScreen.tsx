import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useListNotificationsInfiniteQuery } from '../../api/notificationsApi';
import emptyIllustration from '../../assets/images/illustrations/empty-notifications.webp';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { useMe } from '../../hooks/useMe';
import PagedList from '../shared/PagedList';
import MarkAllReadButton from './MarkAllReadButton';
import NotificationRow from './NotificationRow';
import NotificationsSkeleton from './NotificationsSkeleton';
import PeriodHeading from './PeriodHeading';
import { findPeriodStarts } from './periods';
import { useOpenNotification } from './useOpenNotification';

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { badgeCounts, user } = useMe();
  const query = useListNotificationsInfiniteQuery();
  const openNotification = useOpenNotification();
  const isGuardian = user.role === 'guardian';
  const hasUnread = badgeCounts.unreadNotificationCount > 0;
  const periodStarts = findPeriodStarts(
    query.currentData?.pages.flatMap(page => page.items) ?? [],
  );
  const headerProps = {
    title: t('common.tabs.notifications'),
    trailing: (
      <IconButton
        icon={Settings}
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
        skeleton={<NotificationsSkeleton />}
        emptyState={{
          illustration: emptyIllustration,
          title: t('notifications.empty.title'),
          message: t(
            `notifications.empty.${isGuardian ? 'guardian' : 'candidate'}`,
          ),
        }}
        renderItem={({ item, index }) => {
          const period = periodStarts.get(item.id);
          return (
            <>
              {period && (
                <PeriodHeading
                  period={period}
                  trailing={index === 0 && hasUnread && <MarkAllReadButton />}
                />
              )}
              <NotificationRow notification={item} onPress={openNotification} />
            </>
          );
        }}
      />
    </Screen>
  );
}
