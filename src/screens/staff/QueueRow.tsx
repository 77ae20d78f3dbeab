import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import { rowStyles } from '../../components/rowStyles';
import Touchable from '../../components/Touchable';
import { spacing, type Tone } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { staffStyles } from './staffStyles';
import WaitingTimePill from './WaitingTimePill';

type Props = {
  icon: LucideIcon;
  tone: Tone;
  name: string;
  description: string;
  arrivalTime: string;
  onPress(): void;
};

export default function QueueRow({
  icon,
  tone,
  name,
  description,
  arrivalTime,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable onPress={onPress} style={rowStyles.row}>
        {!isLargeText && <IconCircle icon={icon} tone={tone} size={44} />}
        <View style={staffStyles.rowText}>
          <View style={staffStyles.titleRow}>
            <AppText variant="label" style={staffStyles.title}>
              {t('staff.name', { name })}
            </AppText>
            <WaitingTimePill arrivalTime={arrivalTime} />
          </View>
          <AppText variant="secondary" color="textMuted">
            {description}
          </AppText>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
});
