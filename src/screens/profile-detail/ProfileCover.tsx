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
    <View style={styles.cover}>
      {hasPhoto ? (
        <Touchable
          aria-label={t('profileDetail.openPhoto')}
          onPress={() => onPhotoPress()}
          style={StyleSheet.absoluteFill}
        >
          {photo}
          <CoverScrim
            style={[styles.statusBarScrim, { height: 2 * insets.top }]}
          />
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
  cover: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: 230 },
  statusBarScrim: { width: '100%', opacity: 0.6, transform: [{ scaleY: -1 }] },
  placeholderScrim: { opacity: 0.7 },
  caption: { gap: spacing.xs, padding: spacing.lg, pointerEvents: 'none' },
  // The scrim needs this height to fade in above the text.
  photoCaption: { marginTop: -100, paddingTop: 100 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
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
