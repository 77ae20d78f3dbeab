import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/errors';
import { useGetProfilePreviewQuery } from '../../api/profilesApi';
import hiddenIllustration from '../../assets/images/illustrations/locked-profile.webp';
import Button from '../../components/Button';
import StatusView from '../../components/StatusView';
import { useActorQuery } from '../../hooks/useActor';
import { useScreenCaptureProtection } from '../../hooks/useScreenCaptureProtection';
import type { ScreenProps } from '../../navigation/types';
import StaleDataNote from '../shared/StaleDataNote';
import NoticeRow from './NoticeRow';
import ProfileQueryView from './ProfileQueryView';
import ProfileStatusScreen from './ProfileStatusScreen';
import ProfileView from './ProfileView';

export default function ProfilePreviewScreen({
  navigation,
}: ScreenProps<'ProfilePreview'>) {
  const { t } = useTranslation();
  const query = useGetProfilePreviewQuery(useActorQuery());
  useScreenCaptureProtection();

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <ProfileStatusScreen>
        <StatusView
          illustration={hiddenIllustration}
          title={t('profileDetail.preview.hiddenTitle')}
          message={t('profileDetail.preview.hiddenMessage')}
          action={{
            label: t('profileDetail.unavailable.action'),
            onPress: navigation.goBack,
          }}
        />
      </ProfileStatusScreen>
    );
  }

  const footer = (
    <NoticeRow
      icon={Eye}
      title={t('profileDetail.preview.title')}
      description={t('profileDetail.preview.description')}
      trailing={
        <Button
          label={t('common.edit')}
          accessibilityLabel={t('profileDetail.preview.editProfile')}
          variant="outline"
          size="compact"
          onPress={() => navigation.navigate('EditProfile')}
        />
      }
    />
  );

  return (
    <ProfileQueryView query={query}>
      {profile => (
        <ProfileView profile={profile} isPreview footer={footer}>
          <StaleDataNote query={query} />
        </ProfileView>
      )}
    </ProfileQueryView>
  );
}
