import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useMe } from '../../hooks/useMe';
import type { SendOutcome } from './SendOutcomeMessage';

type Props = {
  outcome: SendOutcome;
  /** `afterClose` runs once the sheet's modal has unmounted. */
  onClose(afterClose?: () => void): void;
};

export default function SendOutcomeButtons({ outcome, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useMe();
  const isPremiumOffered =
    outcome === 'limit' && user.role === 'candidate' && !user.isPremium;

  function openReceived() {
    navigation.navigate(
      'Tabs',
      { screen: 'Interests', params: { screen: 'Received' } },
      { pop: true },
    );
  }

  if (outcome !== 'crossed' && !isPremiumOffered) {
    return <Button label={t('common.done')} onPress={onClose} />;
  }
  return (
    <>
      {isPremiumOffered ? (
        <Button
          label={t('interests.sheet.limit.action')}
          icon={Crown}
          onPress={() => onClose(() => navigation.navigate('Premium'))}
        />
      ) : (
        <Button
          label={t('interests.sheet.crossed.action')}
          onPress={() => onClose(openReceived)}
        />
      )}
      <Button label={t('common.close')} variant="text" onPress={onClose} />
    </>
  );
}
