import Screen from '../../components/Screen';

export default function GuardianHomeScreen() {
  return <Screen />;
}
