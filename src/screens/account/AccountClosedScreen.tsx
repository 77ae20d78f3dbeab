import { useTranslation } from 'react-i18next';
import closedIllustration from '../../assets/images/illustrations/account-closed.webp';
import Screen from '../../components/Screen';
import StatusView from '../../components/StatusView';
import { useAnnouncement } from '../../hooks/useAnnouncement';

type Props = { onDone: () => void };

export default function AccountClosedScreen({ onDone }: Props) {
  const { t } = useTranslation();
  useAnnouncement(t('account.closed.title'));

  return (
    <Screen gutter="none">
      <StatusView
        illustration={closedIllustration}
        title={t('account.closed.title')}
        message={t('account.closed.message')}
        action={{ label: t('common.done'), onPress: onDone }}
      />
    </Screen>
  );
}
