import Screen from '../../components/Screen';

export default function GuardianLinkScreen() {
  return <Screen />;
}
