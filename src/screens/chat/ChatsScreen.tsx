import Screen from '../../components/Screen';

export default function ChatsScreen() {
  return <Screen />;
}
