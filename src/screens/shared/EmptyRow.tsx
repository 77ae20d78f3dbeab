import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import IconCircle from '../../components/IconCircle';
import { rowStyles } from '../../components/rowStyles';
import RowText from '../../components/RowText';
import { useIsLargeText } from '../../hooks/useIsLargeText';

type Props = { icon: LucideIcon; title: string; message: string };

/** The empty state of a list inside a SettingsGroup. */
export default function EmptyRow({ icon, title, message }: Props) {
  const isLargeText = useIsLargeText();

  return (
    <View accessible style={rowStyles.row}>
      {!isLargeText && <IconCircle icon={icon} tone="neutral" />}
      <RowText title={title} description={message} />
    </View>
  );
}
