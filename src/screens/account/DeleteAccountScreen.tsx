import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import DeletionConfirmationStep from './DeletionConfirmationStep';
import DeletionEffectsStep from './DeletionEffectsStep';

export default function DeleteAccountScreen() {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  return isConfirming ? (
    <DeletionConfirmationStep
      onBack={() => setIsConfirming(false)}
      onCancel={navigation.goBack}
    />
  ) : (
    <DeletionEffectsStep
      onBack={navigation.goBack}
      onContinue={() => setIsConfirming(true)}
    />
  );
}
