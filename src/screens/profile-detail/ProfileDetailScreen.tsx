import Screen from '../../components/Screen';

export default function ProfileDetailScreen() {
  return <Screen />;
}
