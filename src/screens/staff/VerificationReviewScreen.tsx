import { useTranslation } from 'react-i18next';
import {
  getErrorMessage,
  hasErrorCode,
  type QueryError,
} from '../../api/errors';
import type { NextReviewResponse } from '../../api/schema.generated';
import { useOpenNextReviewMutation } from '../../api/staffVerificationsApi';
import emptyQueueImage from '../../assets/images/illustrations/empty-review-queue.webp';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import StatusView from '../../components/StatusView';
import { useScreenCaptureProtection } from '../../hooks/useScreenCaptureProtection';
import type { ScreenProps } from '../../navigation/types';
import { showErrorToast } from '../../utils/toast';
import QueryView from '../shared/QueryView';
import StaffSkeleton from './StaffSkeleton';
import SubmissionReview from './SubmissionReview';
import { useReviewSequence } from './useReviewSequence';

function getClosureReason(error?: QueryError) {
  if (hasErrorCode(error, 'submission_already_decided')) {
    return 'decided';
  }
  return hasErrorCode(error, 'not_found') ? 'unavailable' : undefined;
}

export default function VerificationReviewScreen({
  navigation,
  route,
}: ScreenProps<'VerificationReview'>) {
  const { t } = useTranslation();
  const { query, showReview } = useReviewSequence(route.params.submissionId);
  const [openNextReview, { isLoading }] = useOpenNextReviewMutation();
  const closureReason = getClosureReason(query.error);
  useScreenCaptureProtection();

  function showNextReview({ nextReview }: NextReviewResponse) {
    if (nextReview) {
      showReview(nextReview);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function skipReview() {
    const { data, error } = await openNextReview();
    if (error) {
      showErrorToast(getErrorMessage(error));
    } else {
      showNextReview(data);
    }
  }

  return (
    <Screen
      header={
        <Header title={t('staff.review.title')} onBack={navigation.goBack} />
      }
      gutter="none"
    >
      {closureReason ? (
        <StatusView
          illustration={emptyQueueImage}
          title={t(`staff.review.${closureReason}.title`)}
          message={t(`staff.review.${closureReason}.message`)}
          action={{
            label: t('staff.review.next'),
            isBusy: isLoading,
            onPress: skipReview,
          }}
        />
      ) : (
        <QueryView
          query={query}
          skeleton={<StaffSkeleton layout="submission" />}
        >
          {review => (
            <SubmissionReview
              key={review.id}
              review={review}
              onDecided={showNextReview}
              onOutdated={query.refetch}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
