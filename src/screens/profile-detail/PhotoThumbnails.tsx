import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { SignedPhoto } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import MemberPhoto from '../../components/MemberPhoto';
import Touchable from '../../components/Touchable';
import { colors, spacing } from '../../constants/theme';

type Props = { photos: SignedPhoto[]; onSelect(index: number): void };

export default function PhotoThumbnails({ photos, onSelect }: Props) {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('common.imageViewer.position', {
            current: index + 1,
            total: photos.length,
          })}
          onPress={() => onSelect(index)}
          style={[styles.thumbnail, index === 0 && styles.mainThumbnail]}
        >
          <MemberPhoto photo={photo} />
        </Touchable>
      ))}
      <View style={styles.count}>
        <Icon icon={Images} size={16} color="textMuted" />
        <AppText variant="secondary" color="textMuted">
          {t('profileDetail.photoCount', { count: photos.length })}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  thumbnail: { width: 60, height: 60, overflow: 'hidden', borderRadius: 10 },
  mainThumbnail: { borderWidth: 2, borderColor: colors.primary },
  count: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
