import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import IconCircle from '../../components/IconCircle';
import { rowStyles } from '../../components/rowStyles';
import RowText from '../../components/RowText';
import Touchable from '../../components/Touchable';
import type { Tone } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

type Props = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description: string;
  onPress?: () => void;
};

export default function DeletionRow({ icon, tone, onPress, ...text }: Props) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && <IconCircle icon={icon} tone={tone} />}
      <RowText {...text} />
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={rowStyles.row}>
      {content}
      <Icon icon={ChevronRight} color="borderControl" />
    </Touchable>
  ) : (
    <View accessible style={rowStyles.row}>
      {content}
    </View>
  );
}
