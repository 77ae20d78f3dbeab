import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import IconCircle from '../../components/IconCircle';
import { rowStyles } from '../../components/rowStyles';
import RowText from '../../components/RowText';
import type { Tone } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

type Props = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description: string;
};

export default function DeletionEffectRow({
  icon,
  tone,
  title,
  description,
}: Props) {
  const isLargeText = useIsLargeText();

  return (
    <View accessible style={rowStyles.row}>
      {!isLargeText && <IconCircle icon={icon} tone={tone} />}
      <RowText title={title} description={description} />
    </View>
  );
}
