import { useTranslation } from 'react-i18next';
import cameraImage from '../../assets/images/illustrations/camera-permission.webp';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import StatusView from '../../components/StatusView';
import { useAnnouncement } from '../../hooks/useAnnouncement';

type Props = {
  reason: 'permission' | 'cameraFailure';
  action: { label: string; onPress(): void };
  onBack(): void;
};

export default function CameraUnavailableView({
  reason,
  action,
  onBack,
}: Props) {
  const { t } = useTranslation();
  const title = t(`verification.${reason}.title`);
  useAnnouncement(title);

  return (
    <Screen
      gutter="none"
      header={<Header title={t('verification.title')} onBack={onBack} />}
    >
      <StatusView
        illustration={cameraImage}
        title={title}
        message={t(`verification.${reason}.message`)}
        action={action}
      />
    </Screen>
  );
}
