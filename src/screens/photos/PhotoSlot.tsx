import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { SignedPhoto } from '../../api/schema.generated';
import IconCircle from '../../components/IconCircle';
import MemberPhoto from '../../components/MemberPhoto';
import StatusPill from '../../components/StatusPill';
import Touchable from '../../components/Touchable';
import { colors } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { slotStyles } from './slotStyles';

type Props = {
  photo: SignedPhoto;
  index: number;
  isBusy: boolean;
  onPress(): void;
};

export default function PhotoSlot({ photo, index, isBusy, onPress }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isMain = index === 0;

  return (
    <Touchable
      aria-label={
        isMain
          ? t('photos.mainPhoto')
          : t('photos.numberedPhoto', { number: index + 1 })
      }
      aria-busy={isBusy}
      onPress={onPress}
      style={slotStyles.slot}
    >
      <MemberPhoto photo={photo} />
      <View style={styles.editIcon}>
        <IconCircle icon={Pencil} tone="surface" size={26} />
      </View>
      {isMain && isLargeText && (
        <View style={styles.mainBadge}>
          <IconCircle icon={Star} tone="solid" size={26} />
        </View>
      )}
      {isMain && !isLargeText && (
        <StatusPill
          tone="solid"
          icon={Star}
          label={t('photos.main')}
          style={styles.mainBadge}
        />
      )}
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={colors.onPrimary}
          style={slotStyles.scrim}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  editIcon: { position: 'absolute', top: 6, end: 6 },
  mainBadge: { position: 'absolute', bottom: 6, start: 6 },
});
