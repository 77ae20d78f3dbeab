import { useTranslation } from 'react-i18next';
import { useGetVerificationQuery } from '../../api/verificationApi';
import Screen from '../../components/Screen';
import { useRefetchOnReconnect } from '../../hooks/useRefetchOnReconnect';
import { useScreenCaptureProtection } from '../../hooks/useScreenCaptureProtection';
import OnboardingHeader from '../profile-setup/OnboardingHeader';
import QueryFallback from '../shared/QueryFallback';
import ReviewStatus from './ReviewStatus';
import SubmissionFlow from './SubmissionFlow';
import VerificationSkeleton from './VerificationSkeleton';

export default function VerificationScreen() {
  const { t } = useTranslation();
  const query = useGetVerificationQuery();
  const verification = query.currentData;
  useRefetchOnReconnect(query.refetch);
  useScreenCaptureProtection();

  if (verification === undefined) {
    return (
      <Screen
        header={<OnboardingHeader title={t('verification.title')} />}
        gutter="none"
      >
        <QueryFallback query={query} skeleton={<VerificationSkeleton />} />
      </Screen>
    );
  }
  if (verification.stage === 'in_review' || verification.stage === 'verified') {
    return <ReviewStatus verification={verification} query={query} />;
  }
  return <SubmissionFlow verification={verification} />;
}
