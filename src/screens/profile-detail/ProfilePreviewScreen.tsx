import Screen from '../../components/Screen';

export default function ProfilePreviewScreen() {
  return <Screen />;
}
