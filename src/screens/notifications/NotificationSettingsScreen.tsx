import BadgeCheck from 'lucide-react-native/icons/badge-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import {
  useListNotificationPreferencesQuery,
  useSetNotificationPreferenceMutation,
} from '../../api/notificationsApi';
import type { CategoryPreference } from '../../api/schema.generated';
import Banner from '../../components/Banner';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import SettingsGroup from '../../components/SettingsGroup';
import SkeletonRows from '../../components/SkeletonRows';
import SwitchRow from '../../components/SwitchRow';
import { spacing } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/types';
import { showErrorToast } from '../../utils/toast';
import QueryView from '../shared/QueryView';
import StaleDataNote from '../shared/StaleDataNote';
import PushStatusBanner from './PushStatusBanner';

const iconsByCategory = {
  interests: Mail,
  messages: MessageCircle,
  photo_requests: KeyRound,
  verification: BadgeCheck,
  guardians: UsersRound,
};

export default function NotificationSettingsScreen({
  navigation,
}: ScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation();
  const isCandidate = useMe().user.role === 'candidate';
  const query = useListNotificationPreferencesQuery();
  const [setPreference] = useSetNotificationPreferenceMutation();

  async function savePreference(preference: CategoryPreference) {
    const { error } = await setPreference(preference);
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={
        <Header
          title={t('notifications.settings.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <QueryView
        query={query}
        skeleton={
          <SettingsGroup title={t('notifications.settings.groupTitle')}>
            <SkeletonRows rowCount={isCandidate ? 5 : 2} avatarSize={42} />
          </SettingsGroup>
        }
      >
        {({ items }) => (
          <>
            <StaleDataNote query={query} />
            <PushStatusBanner />
            <SettingsGroup
              title={t('notifications.settings.groupTitle')}
              footnote={
                isCandidate ? t('notifications.settings.footnote') : undefined
              }
            >
              {items.map(({ category, isEnabled }) => (
                <SwitchRow
                  key={category}
                  icon={iconsByCategory[category]}
                  title={t(
                    `notifications.settings.categories.${category}.title`,
                  )}
                  description={t(
                    `notifications.settings.categories.${category}.description`,
                  )}
                  value={isEnabled}
                  onChange={value =>
                    savePreference({ category, isEnabled: value })
                  }
                />
              ))}
            </SettingsGroup>
            <Banner
              icon={ShieldCheck}
              title={t('notifications.settings.privacy.title')}
              message={t('notifications.settings.privacy.message')}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingTop: spacing.xs },
});
