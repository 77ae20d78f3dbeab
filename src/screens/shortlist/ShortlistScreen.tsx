import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import { useActor } from '../../hooks/useActor';
import { useScreenCaptureProtection } from '../../hooks/useScreenCaptureProtection';
import NotificationBell from '../notifications/NotificationBell';
import UnverifiedView from '../shared/UnverifiedView';
import ShortlistEntries from './ShortlistEntries';

export default function ShortlistScreen() {
  const { t } = useTranslation();
  const { verificationStage } = useActor().profile;
  useScreenCaptureProtection();

  return (
    <Screen
      gutter="none"
      header={
        <TabHeader
          title={t('common.tabs.shortlist')}
          trailing={<NotificationBell />}
        />
      }
    >
      {verificationStage === 'verified' ? (
        <ShortlistEntries />
      ) : (
        <UnverifiedView stage={verificationStage} />
      )}
    </Screen>
  );
}
