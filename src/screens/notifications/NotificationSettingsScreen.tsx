import Screen from '../../components/Screen';

export default function NotificationSettingsScreen() {
  return <Screen />;
}
