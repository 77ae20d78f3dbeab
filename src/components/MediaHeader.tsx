import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  HEADER_HEIGHT,
  MIN_TOUCH_TARGET_SIZE,
} from '../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';

type Props = { title: string; onClose: () => void };

/** The header on the dark background of the camera and the image viewer. */
export default function MediaHeader({ title, onClose }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={X}
        label={t('common.close')}
        variant="onPrimary"
        onPress={onClose}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="header"
        color="onPrimary"
        isCentered
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: 13,
  },
  title: { flex: 1, marginEnd: MIN_TOUCH_TARGET_SIZE },
});
