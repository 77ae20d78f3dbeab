import Screen from '../../components/Screen';

export default function InterestsScreen() {
  return <Screen />;
}
