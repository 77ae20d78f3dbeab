import { useNavigation } from '@react-navigation/native';
import Header from '../../components/Header';
import { useIsRootScreen } from '../../hooks/useIsRootScreen';
import SettingsButton from '../shared/SettingsButton';

type Props = { title: string };

/** The header of a screen that is the root of the stack when sign-up resumes at it. */
export default function OnboardingHeader({ title }: Props) {
  const navigation = useNavigation();
  const isRootScreen = useIsRootScreen();

  return (
    <Header
      title={title}
      onBack={isRootScreen ? undefined : navigation.goBack}
      trailing={<SettingsButton />}
    />
  );
}
