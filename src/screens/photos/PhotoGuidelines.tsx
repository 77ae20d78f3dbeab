import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import blurredImage from '../../assets/images/photo-guidelines/bad-blurred.webp';
import groupImage from '../../assets/images/photo-guidelines/bad-group.webp';
import sunglassesImage from '../../assets/images/photo-guidelines/bad-sunglasses.webp';
import closeUpImage from '../../assets/images/photo-guidelines/good-close-up.webp';
import halfLengthImage from '../../assets/images/photo-guidelines/good-half-length.webp';
import hijabImage from '../../assets/images/photo-guidelines/good-hijab.webp';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import SettingsGroup from '../../components/SettingsGroup';
import { colors, radii, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

const EXAMPLE_ROWS = [
  {
    verdict: 'accepted',
    icon: Check,
    color: colors.success,
    examples: [
      { name: 'closeUp', source: closeUpImage },
      { name: 'halfLength', source: halfLengthImage },
      { name: 'hijab', source: hijabImage },
    ],
  },
  {
    verdict: 'rejected',
    icon: X,
    color: colors.primary,
    examples: [
      { name: 'blurred', source: blurredImage },
      { name: 'group', source: groupImage },
      { name: 'sunglasses', source: sunglassesImage },
    ],
  },
] as const;

export default function PhotoGuidelines() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <SettingsGroup
      title={t('photos.guidelines.title')}
      footnote={t('photos.guidelines.footnote')}
    >
      {EXAMPLE_ROWS.map(({ verdict, icon, color, examples }) => (
        <View key={verdict} style={isLargeText ? styles.list : styles.row}>
          {examples.map(({ name, source }) => {
            const caption = t(`photos.guidelines.examples.${name}`);
            return (
              <View
                key={name}
                accessible
                role="img"
                aria-label={t(`photos.guidelines.${verdict}`, { caption })}
                style={isLargeText ? styles.listItem : styles.example}
              >
                <View aria-hidden>
                  <Image source={source} style={styles.image} />
                  <View style={[styles.badge, { backgroundColor: color }]}>
                    <Icon
                      icon={icon}
                      size={12}
                      color="onPrimary"
                      strokeWidth={3}
                    />
                  </View>
                </View>
                <AppText
                  variant="caption"
                  weight="medium"
                  color="textBody"
                  isCentered={!isLargeText}
                  style={styles.caption}
                >
                  {caption}
                </AppText>
              </View>
            );
          })}
        </View>
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, padding: spacing.md },
  example: { flex: 1, alignItems: 'center', gap: spacing.sm },
  list: { gap: spacing.md, padding: spacing.md },
  listItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  caption: { flexShrink: 1 },
  image: { width: 70, height: 70, borderRadius: radii.card },
  badge: {
    position: 'absolute',
    bottom: -spacing.xs,
    end: -spacing.xs,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
});
