import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/errors';
import { removeSuggestion } from '../../api/profileCache';
import {
  signedUrlRefreshOptions,
  useGetProfileQuery,
} from '../../api/profilesApi';
import unavailableIllustration from '../../assets/images/illustrations/account-closed.webp';
import StatusView from '../../components/StatusView';
import { useActor, useActorQuery } from '../../hooks/useActor';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useScreenCaptureProtection } from '../../hooks/useScreenCaptureProtection';
import type { ScreenProps } from '../../navigation/types';
import UnverifiedView from '../shared/UnverifiedView';
import MemberProfile from './MemberProfile';
import ProfileQueryView from './ProfileQueryView';
import ProfileStatusScreen from './ProfileStatusScreen';

type Props = ScreenProps<'ProfileDetail'>;

function ProfileLoader({ navigation, route }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const actorQuery = useActorQuery();
  const { profileId } = route.params;
  const query = useGetProfileQuery(
    { ...actorQuery, profileId },
    signedUrlRefreshOptions,
  );
  // The server answers invalid_input to a link with a malformed profileId.
  const isUnavailable =
    hasErrorCode(query.error, 'not_found') ||
    hasErrorCode(query.error, 'invalid_input');
  const isHiddenFromDiscover =
    isUnavailable ||
    (!query.isFetching && query.currentData?.card.access === 'locked');

  useEffect(() => {
    if (isHiddenFromDiscover) {
      dispatch(removeSuggestion(actorQuery, profileId));
    }
  }, [actorQuery, dispatch, isHiddenFromDiscover, profileId]);

  if (isUnavailable) {
    return (
      <ProfileStatusScreen>
        <StatusView
          illustration={unavailableIllustration}
          title={t('profileDetail.unavailable.title')}
          message={t('profileDetail.unavailable.message')}
          action={{
            label: t('profileDetail.unavailable.action'),
            onPress: navigation.goBack,
          }}
        />
      </ProfileStatusScreen>
    );
  }
  return (
    <ProfileQueryView query={query}>
      {profile => (
        <MemberProfile key={profileId} profile={profile} query={query} />
      )}
    </ProfileQueryView>
  );
}

export default function ProfileDetailScreen(props: Props) {
  const { verificationStage } = useActor().profile;
  useScreenCaptureProtection();

  return verificationStage === 'verified' ? (
    <ProfileLoader {...props} />
  ) : (
    <ProfileStatusScreen>
      <UnverifiedView stage={verificationStage} />
    </ProfileStatusScreen>
  );
}
