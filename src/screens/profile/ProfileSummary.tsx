import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OwnProfile } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import IconCircle from '../../components/IconCircle';
import StatusPill from '../../components/StatusPill';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLanguage } from '../../hooks/useLanguage';
import { getCountryName } from '../../utils/countries';

const pillsByStage = {
  not_started: {
    tone: 'neutral',
    icon: CircleAlert,
    labelKey: 'options.verification.none',
  },
  resubmission_required: {
    tone: 'warning',
    icon: CircleAlert,
    labelKey: 'profile.newIdNeeded',
  },
  in_review: {
    tone: 'warning',
    icon: Clock,
    labelKey: 'options.verification.pending',
  },
  verified: {
    tone: 'success',
    icon: BadgeCheck,
    labelKey: 'options.verification.verified',
  },
  rejected: {
    tone: 'error',
    icon: CircleAlert,
    labelKey: 'options.verification.rejected',
  },
} as const;

type Props = { profile: OwnProfile };

export default function ProfileSummary({ profile }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const country = getCountryName(profile.country, useLanguage());
  const { labelKey, ...pillProps } = pillsByStage[profile.verificationStage];

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <Touchable
        aria-label={t('profile.changePhotos')}
        onPress={() => navigation.navigate('Photos')}
        style={styles.ring}
      >
        <Avatar
          photo={profile.photos[0]}
          gender={profile.gender}
          profileId={profile.id}
          size={88}
        />
        <View style={styles.cameraBadge}>
          <IconCircle icon={Camera} tone="solid" size={28} />
        </View>
      </Touchable>
      <View style={[styles.text, !isLargeText && styles.rowText]}>
        <AppText role="heading" variant="sheetTitle">
          {t('common.nameAndAge', {
            name: profile.displayName,
            age: profile.age,
          })}
        </AppText>
        <AppText color="textMuted">
          {t('profile.location', { city: profile.city, country })}
        </AppText>
        <View style={styles.pills}>
          <StatusPill {...pillProps} label={t(labelKey)} />
          {profile.locked && (
            <StatusPill icon={Lock} label={t('profile.locked')} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-start', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  ring: {
    padding: 3,
    borderWidth: 2.5,
    borderColor: colors.primary,
    borderRadius: radii.pill,
  },
  cameraBadge: {
    position: 'absolute',
    bottom: -spacing.xs,
    end: -spacing.xs,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  text: { gap: 2, maxWidth: '100%' },
  rowText: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
