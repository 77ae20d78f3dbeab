import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { Store } from '../../api/schema.generated';
import Button, { type ButtonVariant } from '../../components/Button';
import { SUBSCRIPTION_MANAGEMENT_URLS } from '../../constants/stores';
import { showErrorToast } from '../../utils/toast';

type Props = { store: Store; variant: ButtonVariant };

export default function ManageSubscriptionButton({ store, variant }: Props) {
  const { t } = useTranslation();

  function openStore() {
    Linking.openURL(SUBSCRIPTION_MANAGEMENT_URLS[store]).catch(() =>
      showErrorToast(t('premium.notices.storeUnreachable.title')),
    );
  }

  return (
    <Button variant={variant} label={t('premium.manage')} onPress={openStore} />
  );
}
