import { useTranslation } from 'react-i18next';
import closedDoorIllustration from '../../assets/images/illustrations/account-closed.webp';
import Screen from '../../components/Screen';
import StatusView from '../../components/StatusView';
import { useAnnouncement } from '../../hooks/useAnnouncement';

type Props = { name: string; onClose: () => void };

export default function LinkEndedView({ name, onClose }: Props) {
  const { t } = useTranslation();
  const title = t('guardian.area.endedTitle', { name });
  useAnnouncement(title);

  return (
    <Screen gutter="none">
      <StatusView
        illustration={closedDoorIllustration}
        title={title}
        message={t('guardian.area.endedMessage')}
        action={{ label: t('guardian.area.backToFamily'), onPress: onClose }}
      />
    </Screen>
  );
}
