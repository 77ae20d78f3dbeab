import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import type { CachedImage } from '../../components/MemberPhoto';
import Touchable from '../../components/Touchable';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  iconSizes,
  radii,
  spacing,
} from '../../constants/theme';

const ID_CARD_ASPECT_RATIO = 1.586;

type Props = {
  image: CachedImage;
  label: string;
  kind: 'idImage' | 'selfie' | 'photo';
  onPress(): void;
  onLoad?(): void;
  onRetry(): void;
};

/** A captioned image that opens the viewer, or retries after a failed download. */
export default function ImageTile({
  image,
  label,
  kind,
  onPress,
  onLoad,
  onRetry,
}: Props) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const captionColor = kind === 'photo' ? 'textMuted' : 'primary';

  function retryDownload() {
    setHasFailed(false);
    onRetry();
  }

  return (
    <Touchable
      aria-label={t(`staff.review.${hasFailed ? 'reload' : 'enlarge'}`, {
        label,
      })}
      onPress={hasFailed ? retryDownload : onPress}
      style={[styles.tile, kind !== 'photo' && styles.documentTile]}
    >
      <View style={[styles.frame, kind === 'idImage' && styles.idImageFrame]}>
        {hasFailed ? (
          <>
            <Icon icon={ImageOff} color="textMuted" />
            <AppText
              variant="caption"
              color="textMuted"
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t('staff.review.imageFailed')}
            </AppText>
          </>
        ) : (
          <Image
            {...image}
            testID={kind}
            accessibilityLabel={label}
            contentFit={kind === 'idImage' ? 'contain' : 'cover'}
            onLoad={onLoad}
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.caption}>
        <Icon
          icon={hasFailed ? RefreshCw : ZoomIn}
          size={iconSizes.sm}
          color={captionColor}
        />
        <AppText
          variant="caption"
          weight="semiBold"
          color={captionColor}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.borderCard,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  documentTile: {
    borderColor: colors.primaryTintBorder,
    backgroundColor: colors.primaryTint,
  },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    aspectRatio: 1,
    padding: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
  idImageFrame: { aspectRatio: ID_CARD_ASPECT_RATIO },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    padding: spacing.xs,
  },
});
