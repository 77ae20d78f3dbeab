import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import IconCircle from '../../components/IconCircle';
import RowText from '../../components/RowText';
import { spacing, type Tone } from '../../constants/theme';

type Props = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description?: string;
  trailing?: ReactNode;
};

export default function NoticeRow({
  icon,
  tone,
  trailing,
  ...textProps
}: Props) {
  return (
    <View style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <RowText {...textProps} />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
