import Screen from '../../components/Screen';

export default function DocumentScreen() {
  return <Screen />;
}
