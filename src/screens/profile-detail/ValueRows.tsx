import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ValueTag } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import IconCircle from '../../components/IconCircle';
import { colors, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

type Props = { tags: ValueTag[]; ownerLabel: string; isShared?: boolean };

export default function ValueRows({
  tags,
  ownerLabel,
  isShared = false,
}: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return tags.map(tag => (
    <View key={tag} accessible role="listitem" style={styles.row}>
      <IconCircle
        icon={isShared ? Check : Minus}
        tone={isShared ? 'success' : 'neutral'}
        size={22}
      />
      <View style={[styles.labels, isLargeText && styles.wrapping]}>
        <AppText
          weight={isShared ? 'medium' : 'regular'}
          color={isShared ? 'textPrimary' : 'textMuted'}
          style={styles.label}
        >
          {t(`options.valueTag.${tag}`)}
        </AppText>
        <AppText
          variant="secondary"
          color={isShared ? 'success' : 'textMuted'}
          style={isLargeText ? styles.label : styles.inlineOwner}
        >
          {ownerLabel}
        </AppText>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderCard,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrapping: { flexWrap: 'wrap' },
  label: { flexShrink: 1 },
  inlineOwner: { flexShrink: 0, maxWidth: '45%' },
});
