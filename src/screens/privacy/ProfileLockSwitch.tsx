import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import SwitchRow from '../../components/SwitchRow';
import WriteStatusNote from '../shared/WriteStatusNote';
import { usePrivacySetting } from './usePrivacySetting';

export default function ProfileLockSwitch() {
  const { t } = useTranslation();
  const { value, setValue, write } = usePrivacySetting('locked');

  return (
    <>
      <SwitchRow
        icon={LockKeyhole}
        title={t('privacy.lock.title')}
        description={t('privacy.lock.description')}
        value={value}
        onChange={setValue}
      />
      <WriteStatusNote write={write} />
    </>
  );
}
