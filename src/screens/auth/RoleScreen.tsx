import Screen from '../../components/Screen';

export default function RoleScreen() {
  return <Screen />;
}
