import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useActor } from '../../hooks/useActor';
import { useOwnerWording } from './useOwnerWording';

/** Appears while the profile is hidden until the candidate sends an ID photo and a selfie. */
export default function VerificationPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useOwnerWording();
  const { isGuardian, profile } = useActor();

  if (
    profile.verification === 'verified' ||
    profile.verificationStage === 'in_review'
  ) {
    return null;
  }
  const action = {
    label: t('profile.verificationPrompt.action'),
    onPress: () =>
      navigation.navigate('Verification', undefined, { pop: true }),
  };
  return (
    <Banner
      tone="warning"
      icon={ShieldAlert}
      message={t('profile.verificationPrompt.message', wording)}
      action={isGuardian ? undefined : action}
    />
  );
}
