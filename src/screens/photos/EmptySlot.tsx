import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import IconCircle from '../../components/IconCircle';
import Touchable from '../../components/Touchable';
import { colors } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { slotStyles } from './slotStyles';

type Props = {
  index: number;
  /** Whether the next photo fills this slot. */
  isNext: boolean;
  onPress(): void;
};

export default function EmptySlot({ index, isNext, onPress }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      aria-label={t('photos.addNumberedPhoto', { number: index + 1 })}
      onPress={onPress}
      style={[slotStyles.slot, styles.empty, isNext && styles.next]}
    >
      <IconCircle icon={Plus} tone={isNext ? 'solid' : 'neutral'} size={34} />
      {isNext && !isLargeText && (
        <AppText
          variant="secondary"
          weight="semiBold"
          color="primary"
          isCentered
        >
          {t(index === 0 ? 'photos.mainPhoto' : 'photos.addPhoto')}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  empty: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primaryDisabled,
  },
  next: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
