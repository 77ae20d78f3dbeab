import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconCircle from '../../components/IconCircle';
import { rowStyles } from '../../components/rowStyles';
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
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={3}>
          {summary}
        </AppText>
        {children}
      </View>
      <Icon icon={ChevronRight} color="borderControl" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
