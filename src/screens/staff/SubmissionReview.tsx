import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isResponseError } from '../../api/errors';
import type {
  NextReviewResponse,
  VerificationReview,
} from '../../api/schema.generated';
import {
  useDecideSubmissionMutation,
  type Rejection,
} from '../../api/staffVerificationsApi';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import { showSuccessToast } from '../../utils/toast';
import IdentityCard from './IdentityCard';
import RejectSheet from './RejectSheet';
import ReviewLayout from './ReviewLayout';
import SubmissionImages from './SubmissionImages';
import { useSheet } from './useSheet';

type Props = {
  review: VerificationReview;
  onDecided(response: NextReviewResponse): void;
  /** Called when `review` or its signed URLs may no longer be valid. */
  onOutdated(): void;
};

export default function SubmissionReview({
  review,
  onDecided,
  onOutdated,
}: Props) {
  const { t } = useTranslation();
  const [decideSubmission, decision] = useDecideSubmissionMutation();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const [isIdImageLoaded, setIsIdImageLoaded] = useState(false);
  const [isSelfieLoaded, setIsSelfieLoaded] = useState(false);
  const isBusy = decision.isLoading || decision.isSuccess;

  function openRejectSheet() {
    decision.reset();
    openSheet();
  }

  async function sendDecision(rejection?: Rejection) {
    const { data, error } = await decideSubmission({ review, rejection });
    if (data) {
      await closeSheet();
      showSuccessToast(
        t(`staff.review.${rejection ? 'rejected' : 'approved'}`, {
          name: review.identity.displayName,
        }),
      );
      onDecided(data);
    } else if (isResponseError(error)) {
      await closeSheet();
      onOutdated();
    }
  }

  const actions = (
    <ButtonRow>
      <Button
        label={t('staff.review.reject')}
        icon={X}
        variant="neutral"
        isDisabled={isBusy}
        onPress={openRejectSheet}
      />
      {/* Disabled until both documents are visible, so that a second tap cannot approve the next member unseen. */}
      <Button
        label={t('staff.review.approve')}
        icon={Check}
        variant="success"
        isBusy={isBusy}
        isDisabled={!isIdImageLoaded || !isSelfieLoaded}
        onPress={() => sendDecision()}
      />
    </ButtonRow>
  );

  return (
    <>
      <ReviewLayout
        actions={actions}
        error={sheetProps.isOpen ? undefined : decision.error}
      >
        <IdentityCard review={review} />
        {review.previousRejectReason && (
          <Banner
            tone="warning"
            icon={RotateCcw}
            title={t('staff.review.previousRejection')}
            message={t(`options.rejectReason.${review.previousRejectReason}`)}
          />
        )}
        <SubmissionImages
          review={review}
          onIdImageLoad={() => setIsIdImageLoaded(true)}
          onSelfieLoad={() => setIsSelfieLoaded(true)}
          onRetry={onOutdated}
        />
        <AppText variant="secondary" color="textMuted" isCentered>
          {t('staff.review.hint')}
        </AppText>
      </ReviewLayout>
      <RejectSheet
        {...sheetProps}
        name={review.identity.displayName}
        isBusy={isBusy}
        error={decision.error}
        onSubmit={sendDecision}
      />
    </>
  );
}
