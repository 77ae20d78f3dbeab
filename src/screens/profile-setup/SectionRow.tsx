import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import Icon from '../../components/Icon';
import IconCircle from '../../components/IconCircle';
import { rowStyles } from '../../components/rowStyles';
import RowText from '../../components/RowText';
import Touchable from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';

type Props = PropsWithChildren<{
  icon: LucideIcon;
  title: string;
  summary: string;
  onPress(): void;
}>;

export default function SectionRow({
  icon,
  title,
  summary,
  onPress,
  children,
}: Props) {
  const isLargeText = useIsLargeText();

  return (
    <Touchable onPress={onPress} style={rowStyles.row}>
      {!isLargeText && <IconCircle icon={icon} size={44} />}
      <RowText title={title} description={summary}>
        {children}
      </RowText>
      <Icon icon={ChevronRight} color="borderControl" />
    </Touchable>
  );
}
