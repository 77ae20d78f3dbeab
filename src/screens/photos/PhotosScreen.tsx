import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import { useIsRootScreen } from '../../hooks/useIsRootScreen';
import { useOwnProfileQuery } from '../../hooks/useOwnProfileQuery';
import type { ScreenProps } from '../../navigation/types';
import OnboardingHeader from '../profile-setup/OnboardingHeader';
import StepHeading from '../profile-setup/StepHeading';
import StaleDataNote from '../shared/StaleDataNote';
import PhotoGrid from './PhotoGrid';
import PhotoGuidelines from './PhotoGuidelines';
import PhotoVisibilityOptions from './PhotoVisibilityOptions';

export default function PhotosScreen({ navigation }: ScreenProps<'Photos'>) {
  const { t } = useTranslation();
  const { isGuardian, profile } = useActor();
  const profileQuery = useOwnProfileQuery();
  const isRootScreen = useIsRootScreen();
  // The root has no Back button, so it keeps Continue after the ID has been submitted.
  const isSigningUp =
    !isGuardian && (isRootScreen || profile.verification === 'none');

  return (
    <Screen
      isScrollable
      gutter="wide"
      header={
        isSigningUp ? (
          <OnboardingHeader title={t('profileSetup.title')} />
        ) : (
          <Header
            title={t('profileSetup.edit.title')}
            onBack={navigation.goBack}
          />
        )
      }
      footer={
        isSigningUp && (
          <Button
            label={t('common.continue')}
            isDisabled={profile.photos.length === 0}
            onPress={() =>
              navigation.navigate('Verification', undefined, { pop: true })
            }
          />
        )
      }
      contentStyle={styles.content}
    >
      <StepHeading
        icon={Images}
        headingKey="photos.heading"
        subtitle={t(
          profile.photos.length === 0
            ? 'photos.emptySubtitle'
            : 'photos.subtitle',
        )}
      />
      <PhotoGrid />
      <StaleDataNote query={profileQuery} />
      {isGuardian ? (
        <Banner
          icon={Lock}
          message={t('photos.visibility.guardianNote', {
            name: profile.displayName,
            context: profile.gender,
          })}
        />
      ) : (
        <PhotoVisibilityOptions />
      )}
      <PhotoGuidelines />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingTop: spacing.xs },
});
