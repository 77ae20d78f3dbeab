import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import type { BillingPlan } from '../../services/types';
import SubscriptionTerms from './SubscriptionTerms';
import type { PurchaseFlow } from './usePurchaseFlow';

type Props = {
  /** Null while the price is loading. */
  plan: BillingPlan | null;
  flow: PurchaseFlow;
};

export default function SubscriptionOffer({
  plan,
  flow: { runningAction, purchasePlan, restorePurchase },
}: Props) {
  const { t } = useTranslation();
  const subscribeLabel = plan
    ? t(`premium.subscribe.${plan.period}`, { price: plan.localizedPrice })
    : t('common.loading');

  return (
    <>
      <Button
        label={subscribeLabel}
        isBusy={plan === null || runningAction === 'purchase'}
        isDisabled={runningAction === 'restore'}
        onPress={purchasePlan}
      />
      <Button
        variant="text"
        label={t('premium.restore')}
        isBusy={runningAction === 'restore'}
        isDisabled={runningAction === 'purchase'}
        onPress={restorePurchase}
      />
      <SubscriptionTerms />
    </>
  );
}
