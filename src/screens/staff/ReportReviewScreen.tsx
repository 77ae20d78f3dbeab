import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/errors';
import { useGetReportQuery } from '../../api/staffReportsApi';
import closedImage from '../../assets/images/illustrations/empty-review-queue.webp';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import StatusView from '../../components/StatusView';
import { useScreenCaptureProtection } from '../../hooks/useScreenCaptureProtection';
import type { ScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../utils/toast';
import QueryView from '../shared/QueryView';
import ReportReview from './ReportReview';
import StaffSkeleton from './StaffSkeleton';

export default function ReportReviewScreen({
  navigation,
  route,
}: ScreenProps<'ReportReview'>) {
  const { t } = useTranslation();
  const query = useGetReportQuery(route.params.reportId);
  useScreenCaptureProtection();

  function handleResolved() {
    showSuccessToast(t('staff.report.resolved'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={
        <Header title={t('staff.report.title')} onBack={navigation.goBack} />
      }
      gutter="none"
    >
      {hasErrorCode(query.error, 'report_already_resolved') ? (
        <StatusView
          illustration={closedImage}
          title={t('staff.report.closedTitle')}
          message={t('staff.report.closedMessage')}
          action={{ label: t('staff.backToQueue'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryView query={query} skeleton={<StaffSkeleton layout="details" />}>
          {report => (
            <ReportReview
              report={report}
              onResolved={handleResolved}
              onOutdated={query.refetch}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
