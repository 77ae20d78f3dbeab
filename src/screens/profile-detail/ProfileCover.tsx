import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import VerifiedPill from '../../components/VerifiedPill';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { getCountryName } from '../../utils/countries';
import {
  getCardTitle,
  type VisibleProfileCard,
} from '../../utils/profileCards';
import ProfilePhoto from '../shared/ProfilePhoto';
import CoverScrim from './CoverScrim';

/** A tall caption extends the cover instead of hiding this much of the photo. */
const MIN_PHOTO_HEIGHT = 210;
/** The distance above the caption's text over which its scrim fades in. */
const SCRIM_FADE_HEIGHT = 80;

type Props = {
  card: VisibleProfileCard;
  badge?: ReactNode;
  onPhotoPress(): void;
};

export default function ProfileCover({ card, badge, onPhotoPress }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [captionHeight, setCaptionHeight] = useState<number>();
  const country = getCountryName(card.country, useLanguage());
  const hasPhoto = card.access === 'full' && card.mainPhoto !== null;
  const photo = (
    <ProfilePhoto card={card} layout="cover" captionHeight={captionHeight} />
  );

  return (
    <View style={[styles.cover, { paddingTop: insets.top + MIN_PHOTO_HEIGHT }]}>
      {hasPhoto ? (
        <Touchable
          aria-label={t('profileDetail.openPhoto')}
          onPress={() => onPhotoPress()}
          style={StyleSheet.absoluteFill}
        >
          {photo}
        </Touchable>
      ) : (
        photo
      )}
      <View
        onLayout={({ nativeEvent }) =>
          setCaptionHeight(nativeEvent.layout.height)
        }
        style={[styles.caption, hasPhoto && styles.photoCaption]}
      >
        <CoverScrim
          style={[
            StyleSheet.absoluteFill,
            !hasPhoto && styles.placeholderScrim,
          ]}
        />
        <View style={styles.row}>
          <AppText
            role="heading"
            variant="title"
            color="onPrimary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.text}
          >
            {getCardTitle(card)}
          </AppText>
          <VerifiedPill isOnPhoto />
        </View>
        <View style={[styles.row, styles.locationRow]}>
          <View style={styles.location}>
            <Icon icon={MapPin} size={15} color="onPrimary" />
            <AppText
              color="onPrimary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.text}
            >
              {card.access === 'full'
                ? t('profileDetail.location', { city: card.city, country })
                : country}
            </AppText>
          </View>
          {badge}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1, justifyContent: 'flex-end' },
  placeholderScrim: { opacity: 0.7 },
  caption: { gap: 6, padding: spacing.lg, pointerEvents: 'none' },
  photoCaption: {
    marginTop: -SCRIM_FADE_HEIGHT,
    paddingTop: SCRIM_FADE_HEIGHT,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  locationRow: { justifyContent: 'space-between' },
  location: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
