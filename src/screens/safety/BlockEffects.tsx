import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { colors, radii, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const EFFECTS = [
  { name: 'profiles', icon: EyeOff },
  { name: 'chat', icon: MessageCircleOff },
  { name: 'unblock', icon: Undo2 },
] as const;

export default function BlockEffects() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.list}>
      {EFFECTS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          {!isLargeText && <Icon icon={icon} color="primary" />}
          <AppText color="textBody" style={styles.text}>
            {t(`safety.block.effects.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.backgroundGrouped,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
