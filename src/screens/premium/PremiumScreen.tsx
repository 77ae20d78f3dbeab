import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetPremiumSummaryQuery } from '../../api/purchasesApi';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/types';
import QueryView from '../shared/QueryView';
import BenefitTable from './BenefitTable';
import BenefitTableSkeleton from './BenefitTableSkeleton';
import PremiumPlanCard from './PremiumPlanCard';
import PurchaseActions from './PurchaseActions';
import PurchaseNotice from './PurchaseNotice';
import { useAvailableBilling, useBillingPlan } from './useBillingPlan';

export default function PremiumScreen({ navigation }: ScreenProps<'Premium'>) {
  const { t } = useTranslation();
  const { user } = useMe();
  const isShortScreen = useIsShortScreen();
  const billing = useAvailableBilling();
  const planQuery = useBillingPlan(billing);
  const summaryQuery = useGetPremiumSummaryQuery();
  const summary = summaryQuery.currentData;

  function renderActions() {
    if (summary === undefined) {
      return null;
    }
    if (billing === null) {
      return user.isPremium ? null : <PurchaseNotice name="unavailable" />;
    }
    return (
      <PurchaseActions
        billing={billing}
        planQuery={planQuery}
        isPendingOnServer={summary.isPaymentPending}
      />
    );
  }

  const skeleton = (
    <View style={[styles.content, styles.gutter]}>
      <PremiumPlanCard planQuery={planQuery} />
      <BenefitTableSkeleton />
    </View>
  );

  return (
    <Screen
      isScrollable={summary !== undefined}
      gutter={summary === undefined ? 'none' : 'regular'}
      header={<Header title={t('premium.title')} onBack={navigation.goBack} />}
      footer={isShortScreen ? null : renderActions()}
      contentStyle={styles.content}
    >
      <QueryView query={summaryQuery} skeleton={skeleton}>
        {data => (
          <>
            <PremiumPlanCard planQuery={planQuery} />
            {/* As a footer, the actions would cover half of a short screen. */}
            {isShortScreen && renderActions()}
            <BenefitTable summary={data} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.sm },
  gutter: { paddingHorizontal: spacing.lg },
});
