import Screen from '../../components/Screen';

export default function AccountBlockedScreen() {
  return <Screen />;
}
