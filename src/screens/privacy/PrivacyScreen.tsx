import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import { spacing } from '../../constants/theme';
import { useScreenCaptureProtection } from '../../hooks/useScreenCaptureProtection';
import type { ScreenProps } from '../../navigation/types';
import PhotoVisibilityOptions from '../photos/PhotoVisibilityOptions';
import GuardianChatAccessSwitch from './GuardianChatAccessSwitch';
import PhotoRequestList from './PhotoRequestList';
import ProfileLockSwitch from './ProfileLockSwitch';

export default function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  useScreenCaptureProtection();

  return (
    <Screen
      isScrollable
      header={<Header title={t('privacy.title')} onBack={navigation.goBack} />}
      contentStyle={styles.content}
    >
      <PhotoVisibilityOptions />
      <SettingsGroup title={t('privacy.photoRequests.title')}>
        <PhotoRequestList />
      </SettingsGroup>
      <SettingsGroup title={t('privacy.profileAndChats')}>
        <ProfileLockSwitch />
        <GuardianChatAccessSwitch />
      </SettingsGroup>
      <SettingsGroup title={t('privacy.more')}>
        <SettingsRow
          icon={Eye}
          label={t('profile.preview')}
          onPress={() => navigation.navigate('ProfilePreview')}
        />
        <SettingsRow
          icon={Ban}
          label={t('privacy.blockedMembers.title')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingTop: spacing.sm },
});
