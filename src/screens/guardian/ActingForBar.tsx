import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LinkedCandidate } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import ScreenStatusBar from '../../components/ScreenStatusBar';
import Touchable from '../../components/Touchable';
import UserText from '../../components/UserText';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  MIN_TOUCH_TARGET_SIZE,
  spacing,
} from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

type Props = {
  name: string;
  candidate?: LinkedCandidate;
  onClose: () => void;
  /** Receives the height below the top inset. */
  onHeightChange: (height: number) => void;
};

export default function ActingForBar({
  name,
  candidate,
  onClose,
  onHeightChange,
}: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <ScreenStatusBar contentColor="light" />
      <View
        onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
        style={styles.row}
      >
        <Touchable
          aria-label={t('guardian.area.backToFamily')}
          onPress={() => onClose()}
          style={styles.backButton}
        >
          <Icon icon={ChevronLeft} color="onPrimary" />
          <AppText
            weight="semiBold"
            color="onPrimary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t('common.tabs.family')}
          </AppText>
        </Touchable>
        {/* The name has its own text, so that it is truncated at its own end in either direction. */}
        <View accessible style={styles.title}>
          <AppText
            color="onPrimary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.label}
          >
            {t('guardian.area.actingFor')}
          </AppText>
          <UserText
            weight="bold"
            color="goldOnPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.name}
          >
            {name}
          </UserText>
        </View>
        {candidate && !isLargeText && (
          <Avatar
            photo={candidate.mainPhoto}
            gender={candidate.gender}
            profileId={candidate.profileId}
            size={28}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: 1, backgroundColor: colors.primaryDark },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingEnd: spacing.lg,
  },
  backButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    marginEnd: 'auto',
    paddingHorizontal: spacing.md,
  },
  title: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 5 },
  label: { flexShrink: 0 },
  name: { flexShrink: 1 },
});
