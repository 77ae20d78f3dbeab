import Screen from '../../components/Screen';

export default function PremiumScreen() {
  return <Screen />;
}
