import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Screen from '../../components/Screen';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import TabHeader from '../../components/TabHeader';
import { limits } from '../../constants/limits.generated';
import { useActor } from '../../hooks/useActor';
import { useOwnProfileQuery } from '../../hooks/useOwnProfileQuery';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import CandidateLinkGroup from '../guardian/CandidateLinkGroup';
import NotificationBell from '../notifications/NotificationBell';
import SettingsButton from '../shared/SettingsButton';
import StaleDataNote from '../shared/StaleDataNote';
import PlanCard from './PlanCard';
import ProfileSummary from './ProfileSummary';
import { useOwnerWording } from './useOwnerWording';
import VerificationPrompt from './VerificationPrompt';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const wording = useOwnerWording();
  const { badgeCounts, isGuardian, profile } = useActor();
  const profileQuery = useOwnProfileQuery();
  const refreshControl = useRefreshControl(profileQuery.refetch);

  return (
    <Screen
      isScrollable
      header={
        <TabHeader
          title={t('common.tabs.profile')}
          trailing={
            <>
              <NotificationBell />
              {!isGuardian && <SettingsButton />}
            </>
          }
        />
      }
      refreshControl={refreshControl}
      contentStyle={styles.content}
    >
      <StaleDataNote query={profileQuery} />
      <ProfileSummary profile={profile} />
      <VerificationPrompt />
      {profile.verification === 'verified' && <PlanCard />}
      <SettingsGroup title={t('profile.groupTitle', wording)}>
        <SettingsRow
          icon={Pencil}
          label={t('profileSetup.edit.title')}
          onPress={() => navigate('EditProfile')}
        />
        <SettingsRow
          icon={Images}
          label={t('photos.title')}
          value={t('photos.count', {
            current: profile.photos.length,
            maximum: limits.OwnProfile.photos.maxItems,
          })}
          onPress={() => navigate('Photos')}
        />
        {!isGuardian && (
          <SettingsRow
            icon={BadgeCheck}
            label={t('verification.title')}
            onPress={() => navigate('Verification')}
          />
        )}
        {!isGuardian && (
          <SettingsRow
            icon={Lock}
            label={t('privacy.title')}
            badgeCount={badgeCounts.pendingPhotoRequestCount}
            onPress={() => navigate('Privacy')}
          />
        )}
        {!isGuardian && (
          <SettingsRow
            icon={UsersRound}
            label={t('profile.guardianLink')}
            onPress={() => navigate('GuardianLink')}
          />
        )}
      </SettingsGroup>
      {isGuardian && <CandidateLinkGroup />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
});
