import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, iconSizes, spacing } from '../constants/theme';
import AppText from './AppText';
import { chipStyles } from './chipStyles';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = { label: string; onPress: () => void };

export default function RemovableChip({ label, onPress }: Props) {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t('common.removeItem', { label })}
      onPress={() => onPress()}
      style={chipStyles.target}
    >
      <View style={[chipStyles.chip, styles.chip]}>
        <AppText
          variant="secondary"
          weight="medium"
          color="primary"
          style={chipStyles.label}
        >
          {label}
        </AppText>
        <Icon icon={X} size={iconSizes.sm} color="primary" strokeWidth={2.5} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    gap: spacing.xs,
    minHeight: 30,
    paddingStart: spacing.md,
    paddingEnd: 9,
    borderColor: colors.primaryTintBorder,
    backgroundColor: colors.primaryTint,
  },
});
