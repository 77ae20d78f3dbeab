import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { iconSizes, type ColorName } from '../constants/theme';
import AppText, { type AppTextProps } from './AppText';
import Icon from './Icon';

type Props = Omit<AppTextProps, 'style'> & {
  icon: LucideIcon;
  color: ColorName;
};

export default function IconText({ icon, ...textProps }: Props) {
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={iconSizes.sm} color={textProps.color} />
      <AppText variant="secondary" style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
