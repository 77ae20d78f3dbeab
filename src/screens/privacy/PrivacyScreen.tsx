import Screen from '../../components/Screen';

export default function PrivacyScreen() {
  return <Screen />;
}
