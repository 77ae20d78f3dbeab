import Screen from '../../components/Screen';

export default function OutboxScreen() {
  return <Screen />;
}
