import Screen from '../../components/Screen';

export default function ShortlistScreen() {
  return <Screen />;
}
