import Screen from '../../components/Screen';

export default function VerificationQueueScreen() {
  return <Screen />;
}
