import Screen from '../../components/Screen';

export default function HelpScreen() {
  return <Screen />;
}
