import Screen from '../../components/Screen';

export default function EditProfileStepScreen() {
  return <Screen />;
}
