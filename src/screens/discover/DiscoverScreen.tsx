import Screen from '../../components/Screen';

export default function DiscoverScreen() {
  return <Screen />;
}
