import Screen from '../../components/Screen';

export default function BlockedMembersScreen() {
  return <Screen />;
}
