import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Header from '../../components/Header';
import MemberRow from '../../components/MemberRow';
import Screen from '../../components/Screen';
import SettingsGroup from '../../components/SettingsGroup';
import StatusPill from '../../components/StatusPill';
import { limits } from '../../constants/limits.generated';
import { PROFILE_STEPS } from '../../constants/profileSteps';
import { spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOwnProfileQuery } from '../../hooks/useOwnProfileQuery';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/types';
import { useOwnerWording } from '../profile/useOwnerWording';
import VerificationPrompt from '../profile/VerificationPrompt';
import StaleDataNote from '../shared/StaleDataNote';
import SectionRow from './SectionRow';
import { stepIcons } from './stepIcons';
import { useProfileEdits } from './useProfileEdits';
import { useStepSummaries } from './useStepSummaries';

export default function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const wording = useOwnerWording();
  const { formatRelativeTime } = useDateFormat();
  const { user } = useMe();
  const profileQuery = useOwnProfileQuery();
  const { editedProfile: profile, listEdits } = useProfileEdits();
  const summaries = useStepSummaries(profile);

  function describeLastEdit(): string {
    const time = formatRelativeTime(profile.updatedAt);
    if (profile.updatedBy === user.id) {
      return t('profileSetup.edit.lastEditedByYou', { time });
    }
    const name =
      profile.updatedBy === profile.userId
        ? profile.displayName
        : profile.updatedByGuardianName;
    return name
      ? t('profileSetup.edit.lastEditedBy', { name, time })
      : t('profileSetup.edit.lastEdited', { time });
  }

  return (
    <Screen
      isScrollable
      header={
        <Header
          title={t('profileSetup.edit.title')}
          onBack={navigation.goBack}
        />
      }
      contentStyle={styles.content}
    >
      <StaleDataNote query={profileQuery} />
      <Card isTinted isPadded={false}>
        <MemberRow
          avatar={
            <Avatar
              photo={profile.photos[0]}
              gender={profile.gender}
              profileId={profile.id}
              size={56}
            />
          }
          title={t('common.nameAndAge', {
            name: profile.displayName,
            age: profile.age,
          })}
          subtitle={describeLastEdit()}
        />
      </Card>
      <VerificationPrompt />
      <SettingsGroup>
        {PROFILE_STEPS.map(step => (
          <SectionRow
            key={step}
            icon={stepIcons[step]}
            title={t(`profileSetup.steps.${step}.title`)}
            summary={summaries[step]}
            onPress={() => navigation.navigate('EditProfileStep', { step })}
          >
            {listEdits(step, 'waiting').length > 0 && (
              <StatusPill
                tone="warning"
                icon={Clock}
                label={t('profileSetup.edit.waiting')}
                style={styles.pill}
              />
            )}
            {listEdits(step, 'failed').length > 0 && (
              <StatusPill
                tone="error"
                icon={CircleAlert}
                label={t('profileSetup.edit.failed')}
                style={styles.pill}
              />
            )}
          </SectionRow>
        ))}
        <SectionRow
          icon={Images}
          title={t('photos.title')}
          summary={t('photos.count', {
            current: profile.photos.length,
            maximum: limits.OwnProfile.photos.maxItems,
          })}
          onPress={() => navigation.navigate('Photos')}
        />
      </SettingsGroup>
      <Button
        variant="outline"
        icon={Eye}
        label={t('profile.preview', wording)}
        onPress={() => navigation.navigate('ProfilePreview')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  pill: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
