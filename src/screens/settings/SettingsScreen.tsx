import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import TabHeader from '../../components/TabHeader';
import { PROFILE_STEPS } from '../../constants/profileSteps';
import { spacing } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { useUnsentItemCount } from '../../hooks/useUnsentItemCount';
import AccountActions from '../account/AccountActions';
import { DOCUMENT_ICONS } from '../help/documentIcons';
import LanguageRow from '../shared/LanguageRow';
import AccountCard from './AccountCard';
import SettingsFooter from './SettingsFooter';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, profile } = useMe();
  const unsentItemCount = useUnsentItemCount();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const hasNotifications =
    user.role === 'candidate' || user.role === 'guardian';
  const hasCompleteProfile = profile?.completedSteps === PROFILE_STEPS.length;

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={
        isTab ? (
          <TabHeader title={t('settings.title')} />
        ) : (
          <Header title={t('settings.title')} onBack={navigation.goBack} />
        )
      }
    >
      <AccountCard account={user} />
      {unsentItemCount > 0 && (
        <SettingsGroup>
          <SettingsRow
            icon={CloudUpload}
            label={t('settings.unsentItems')}
            badgeCount={unsentItemCount}
            onPress={() => navigation.navigate('Outbox')}
          />
        </SettingsGroup>
      )}
      <SettingsGroup title={t('settings.groups.preferences')}>
        <LanguageRow />
        {hasNotifications && (
          <SettingsRow
            icon={Bell}
            label={t('settings.notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
        {hasCompleteProfile && (
          <SettingsRow
            icon={Lock}
            label={t('settings.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
        )}
        {hasCompleteProfile && (
          <SettingsRow
            icon={Crown}
            label={t('settings.premium')}
            value={user.isPremium ? t('settings.premiumActive') : undefined}
            onPress={() => navigation.navigate('Premium')}
          />
        )}
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon={DOCUMENT_ICONS.help}
          label={t('settings.help')}
          onPress={() => navigation.navigate('Help')}
        />
      </SettingsGroup>
      <AccountActions title={t('settings.groups.account')} />
      <SettingsFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingBottom: spacing.sm },
});
