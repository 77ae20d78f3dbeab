import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconCircle from '../../components/IconCircle';
import TwoColorHeading from '../../components/TwoColorHeading';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useOwnerWording } from '../profile/useOwnerWording';

type Props = { icon: LucideIcon; headingKey: ParseKeys; subtitle: string };

export default function StepHeading({ icon, headingKey, subtitle }: Props) {
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  const wording = useOwnerWording();

  return (
    <View style={styles.row}>
      {!isLargeText && !isShortScreen && <IconCircle icon={icon} size={64} />}
      <View style={styles.text}>
        <TwoColorHeading i18nKey={headingKey} values={wording} />
        <AppText variant="secondary" color="textMuted">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
