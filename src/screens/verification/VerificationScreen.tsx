import Screen from '../../components/Screen';

export default function VerificationScreen() {
  return <Screen />;
}
