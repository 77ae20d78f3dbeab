import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import { spacing } from '../../constants/theme';
import { useMe } from '../../hooks/useMe';
import { useServices } from '../../services/ServicesContext';
import ManageSubscriptionButton from '../premium/ManageSubscriptionButton';
import DeletionRow from './DeletionRow';

/** Shown without Premium too, because a store keeps retrying a failed renewal. */
export default function SubscriptionWarning() {
  const { t } = useTranslation();
  const { isPremium } = useMe().user;
  const { billing } = useServices();
  const titleKey = isPremium ? 'activeTitle' : 'title';

  return (
    <Card isTinted={isPremium} isPadded={false}>
      <DeletionRow
        icon={Crown}
        tone={isPremium ? 'solid' : 'neutral'}
        title={t(`account.deletion.subscription.${titleKey}`)}
        description={t('account.deletion.subscription.description')}
      />
      {isPremium && billing && (
        <View style={styles.action}>
          <ManageSubscriptionButton store={billing.store} variant="outline" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
