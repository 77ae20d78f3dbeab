import Screen from '../../components/Screen';

export default function PhotosScreen() {
  return <Screen />;
}
