import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { spacing } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import type { BillingService } from '../../services/types';
import ManageSubscriptionButton from './ManageSubscriptionButton';
import PurchaseNotice from './PurchaseNotice';
import { getPurchaseStage } from './purchaseStage';
import SubscriptionOffer from './SubscriptionOffer';
import SubscriptionTerms from './SubscriptionTerms';
import type { BillingPlanQuery } from './useBillingPlan';
import { usePurchaseFlow } from './usePurchaseFlow';

type Props = {
  billing: BillingService;
  planQuery: BillingPlanQuery;
  isPendingOnServer: boolean;
};

export default function PurchaseActions({
  billing,
  planQuery,
  isPendingOnServer,
}: Props) {
  const { t } = useTranslation();
  const { user } = useMe();
  const flow = usePurchaseFlow(billing);
  const { stageName, noticeName } = getPurchaseStage({
    isPremium: user.isPremium,
    hasUnconfirmedReceipt: flow.hasUnconfirmedReceipt,
    isPaymentPending: isPendingOnServer || flow.isPaymentPending,
    hasPlanFailed: planQuery.hasFailed,
    outcome: flow.outcome,
  });

  const actionsByStage = {
    offer: <SubscriptionOffer plan={planQuery.plan} flow={flow} />,
    planFailed: (
      <Button label={t('common.retry')} onPress={planQuery.reloadPlan} />
    ),
    pending: (
      <>
        <Button
          label={t('premium.checkPayment')}
          isBusy={flow.runningAction === 'restore'}
          onPress={flow.restorePurchase}
        />
        <ManageSubscriptionButton store={billing.store} variant="text" />
      </>
    ),
    unconfirmed: (
      <Button
        label={t('common.retry')}
        isBusy={flow.runningAction === 'resubmit'}
        onPress={flow.resubmitReceipt}
      />
    ),
    active: (
      <View style={styles.column}>
        <ManageSubscriptionButton store={billing.store} variant="outline" />
        {noticeName === null && <SubscriptionTerms />}
      </View>
    ),
  };

  return (
    <View style={styles.column}>
      {noticeName && (
        <PurchaseNotice name={noticeName} reason={flow.rejectionReason} />
      )}
      <View>{actionsByStage[stageName]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
});
