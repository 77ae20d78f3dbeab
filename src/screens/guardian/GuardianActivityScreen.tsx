import Screen from '../../components/Screen';

export default function GuardianActivityScreen() {
  return <Screen />;
}
