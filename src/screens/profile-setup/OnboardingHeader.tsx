import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Header from '../../components/Header';
import { useActor } from '../../hooks/useActor';
import SettingsButton from '../shared/SettingsButton';

type Props = { title: string };

/** The header of a screen that is the root of the stack when sign-up resumes at it. */
export default function OnboardingHeader({ title }: Props) {
  const navigation = useNavigation();
  const { isGuardian } = useActor();
  // Read once, because canGoBack() is also true while another screen covers this one.
  const [canGoBack] = useState(navigation.canGoBack);

  return (
    <Header
      title={title}
      onBack={canGoBack ? navigation.goBack : undefined}
      trailing={!isGuardian && <SettingsButton />}
    />
  );
}
