import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { spacing } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import type { BillingService } from '../../services/types';
import ManageSubscriptionButton from './ManageSubscriptionButton';
import PurchaseNotice from './PurchaseNotice';
import RenewalTerms from './RenewalTerms';
import type { BillingPlanQuery } from './useBillingPlan';
import { usePurchaseFlow } from './usePurchaseFlow';

type Props = {
  billing: BillingService;
  planQuery: BillingPlanQuery;
  isPaymentPending: boolean;
};

export default function PurchaseActions({
  billing,
  planQuery: { plan, isLoading, reloadPlan },
  isPaymentPending,
}: Props) {
  const { t } = useTranslation();
  const { isPremium } = useMe().user;
  const flow = usePurchaseFlow(billing);
  const { outcome, rejection, runningAction } = flow;

  if (isPremium) {
    return (
      <View style={styles.column}>
        {outcome === 'activated' && <PurchaseNotice name="activated" />}
        <ManageSubscriptionButton store={billing.store} variant="outline" />
        {plan && <RenewalTerms period={plan.period} />}
      </View>
    );
  }

  if (flow.hasUnconfirmedReceipt) {
    return (
      <View style={styles.column}>
        <PurchaseNotice name="unconfirmed" />
        <Button
          label={t('common.retry')}
          isBusy={runningAction === 'resubmit'}
          onPress={flow.resubmitReceipt}
        />
      </View>
    );
  }

  const rejectionBanner = rejection && (
    <Banner
      tone="error"
      title={t('premium.rejectedTitle')}
      message={getErrorMessage(rejection)}
    />
  );

  if (isPaymentPending || outcome === 'pending') {
    return (
      <View style={styles.column}>
        {rejectionBanner ?? (
          <PurchaseNotice
            name={outcome === 'storeUnreachable' ? outcome : 'pending'}
          />
        )}
        <View style={styles.buttons}>
          <Button
            label={t('premium.checkPayment')}
            isBusy={runningAction === 'restore'}
            onPress={flow.restorePurchase}
          />
          <ManageSubscriptionButton store={billing.store} variant="text" />
        </View>
      </View>
    );
  }

  if (plan === null) {
    return (
      <View style={styles.column}>
        {!isLoading && <PurchaseNotice name="storeUnreachable" />}
        <Button
          label={t(isLoading ? 'common.loading' : 'common.retry')}
          isBusy={isLoading}
          onPress={reloadPlan}
        />
      </View>
    );
  }

  return (
    <View style={styles.column}>
      {rejectionBanner ?? (outcome && <PurchaseNotice name={outcome} />)}
      <View style={styles.buttons}>
        <Button
          label={t(`premium.subscribe.${plan.period}`, {
            price: plan.localizedPrice,
          })}
          isBusy={runningAction === 'purchase'}
          isDisabled={runningAction === 'restore'}
          onPress={flow.purchasePlan}
        />
        <Button
          variant="text"
          label={t('premium.restore')}
          isBusy={runningAction === 'restore'}
          isDisabled={runningAction === 'purchase'}
          onPress={flow.restorePurchase}
        />
        <RenewalTerms period={plan.period} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  buttons: { gap: 2 },
});
