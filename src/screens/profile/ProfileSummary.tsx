import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OwnProfile } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import IconCircle from '../../components/IconCircle';
import LatticeBackground from '../../components/LatticeBackground';
import StatusPill from '../../components/StatusPill';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { getCountryName } from '../../utils/countries';
import { useOwnerWording } from './useOwnerWording';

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
  const { navigate } = useNavigation();
  const wording = useOwnerWording();
  const country = getCountryName(profile.country, useLanguage());
  const { labelKey, ...pillProps } = pillsByStage[profile.verificationStage];

  return (
    <Card isPadded={false}>
      <View style={styles.cover}>
        <LatticeBackground />
      </View>
      <View style={styles.identity}>
        <Touchable
          aria-label={t('profile.changePhotos')}
          onPress={() => navigate('Photos')}
          style={styles.outline}
        >
          <View style={styles.ring}>
            <Avatar
              photo={profile.photos[0]}
              gender={profile.gender}
              profileId={profile.id}
              size={80}
            />
          </View>
          <View style={[styles.outline, styles.cameraBadge]}>
            <IconCircle icon={Camera} tone="solid" size={28} />
          </View>
        </Touchable>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant="sheetTitle"
            isCentered
            style={styles.name}
          >
            {t('common.nameAndAge', {
              name: profile.displayName,
              age: profile.age,
            })}
          </AppText>
          <StatusPill {...pillProps} label={t(labelKey)} />
          {profile.locked && (
            <StatusPill icon={Lock} label={t('profile.locked')} />
          )}
        </View>
        <AppText color="textMuted" isCentered>
          {t('profile.location', { city: profile.city, country })}
        </AppText>
      </View>
      <Divider />
      <Button
        variant="text"
        icon={Eye}
        label={t('profile.preview', wording)}
        onPress={() => navigate('ProfilePreview')}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', width: '100%', height: 72 },
  identity: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  outline: {
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.pill,
  },
  cameraBadge: { position: 'absolute', bottom: 0, end: -spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  name: { maxWidth: '100%' },
  action: { minHeight: 48, paddingHorizontal: spacing.lg },
});
