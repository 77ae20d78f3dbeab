import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import IconCircle from '../../components/IconCircle';
import RowText from '../../components/RowText';
import { spacing, type Tone } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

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
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.notice}>
      <View style={styles.row}>
        {!isLargeText && <IconCircle icon={icon} tone={tone} />}
        <RowText {...textProps} />
        {!isLargeText && trailing}
      </View>
      {isLargeText && trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
