import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListInterestsInfiniteQuery } from '../../api/interestsApi';
import { signedUrlRefreshOptions } from '../../api/profilesApi';
import type { InterestCategory } from '../../api/schema.generated';
import emptyChatsImage from '../../assets/images/illustrations/empty-chats.webp';
import emptyInterestsImage from '../../assets/images/illustrations/empty-interests.webp';
import interestSentImage from '../../assets/images/illustrations/interest-sent.webp';
import verificationImage from '../../assets/images/illustrations/verification-intro.webp';
import { useActor } from '../../hooks/useActor';
import { useInterestWording } from './useInterestWording';

const illustrations = {
  received: emptyInterestsImage,
  sent: interestSentImage,
  accepted: emptyChatsImage,
  unverified: verificationImage,
};

/** Returns the query and the empty state of the list `category`. */
export function useInterestList(category: InterestCategory) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actorQuery, isGuardian, profile } = useActor();
  const { role, values } = useInterestWording();
  const query = useListInterestsInfiniteQuery(
    { ...actorQuery, category },
    signedUrlRefreshOptions,
  );
  const isVerified = profile.verification === 'verified';
  const stateName = isVerified ? category : 'unverified';

  function getAction() {
    if (isVerified) {
      return {
        label: t('interests.actions.browse'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
      };
    }
    return isGuardian
      ? undefined
      : {
          label: t('interests.empty.unverified.action'),
          onPress: () => navigation.navigate('Verification'),
        };
  }

  return {
    query,
    emptyState: {
      illustration: illustrations[stateName],
      title: t(`interests.empty.${stateName}.title`),
      message: t(`interests.empty.${stateName}.${role}`, values),
      action: getAction(),
    },
  };
}
