import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useListInterestsInfiniteQuery } from '../../api/interestsApi';
import { signedUrlRefreshOptions } from '../../api/profilesApi';
import type {
  InterestCategory,
  InterestResponse,
} from '../../api/schema.generated';
import emptyChatsImage from '../../assets/images/illustrations/empty-chats.webp';
import emptyInterestsImage from '../../assets/images/illustrations/empty-interests.webp';
import interestSentImage from '../../assets/images/illustrations/interest-sent.webp';
import type StatusView from '../../components/StatusView';
import { useActorQuery } from '../../hooks/useActor';
import type { InfiniteQueryResult } from '../shared/PagedList';
import { useInterestWording } from './useInterestWording';

const illustrations = {
  received: emptyInterestsImage,
  sent: interestSentImage,
  accepted: emptyChatsImage,
};

type InterestList = {
  query: InfiniteQueryResult<InterestResponse>;
  emptyState: ComponentProps<typeof StatusView>;
};

export function useInterestList(category: InterestCategory): InterestList {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, values } = useInterestWording();
  const query = useListInterestsInfiniteQuery(
    { ...useActorQuery(), category },
    signedUrlRefreshOptions,
  );

  return {
    query,
    emptyState: {
      illustration: illustrations[category],
      title: t(`interests.empty.${category}.title`),
      message: t(`interests.empty.${category}.${role}`, values),
      action: {
        label: t('interests.actions.browse'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
      },
    },
  };
}
