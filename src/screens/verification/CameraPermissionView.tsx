import { useTranslation } from 'react-i18next';
import permissionImage from '../../assets/images/illustrations/camera-permission.webp';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import StatusView from '../../components/StatusView';
import { useServices } from '../../services/ServicesContext';

type Props = { onBack(): void };

export default function CameraPermissionView({ onBack }: Props) {
  const { t } = useTranslation();
  const { permissions } = useServices();

  return (
    <Screen header={<Header title={t('verification.title')} onBack={onBack} />}>
      <StatusView
        illustration={permissionImage}
        title={t('verification.permission.title')}
        message={t('verification.permission.message')}
        action={{
          label: t('common.openSettings'),
          onPress: permissions.openSettings,
        }}
      />
    </Screen>
  );
}
