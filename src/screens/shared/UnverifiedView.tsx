import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import introIllustration from '../../assets/images/illustrations/verification-intro.webp';
import pendingIllustration from '../../assets/images/illustrations/verification-pending.webp';
import rejectedIllustration from '../../assets/images/illustrations/verification-rejected.webp';
import StatusView from '../../components/StatusView';
import { useActor } from '../../hooks/useActor';

const illustrations = {
  not_started: introIllustration,
  resubmission_required: introIllustration,
  in_review: pendingIllustration,
  rejected: rejectedIllustration,
};

type Props = { stage: keyof typeof illustrations };

/** Replaces other members' profiles until the actor's profile is verified. */
export default function UnverifiedView({ stage }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isGuardian, profile, role } = useActor();
  const values = { name: profile.displayName };
  const action = {
    label: t(`discover.unverified.candidate.${stage}.action`),
    onPress: () => navigation.navigate('Verification'),
  };

  return (
    <StatusView
      illustration={illustrations[stage]}
      title={t(`discover.unverified.${role}.${stage}.title`, values)}
      message={t(`discover.unverified.${role}.${stage}.message`, values)}
      action={isGuardian ? undefined : action}
    />
  );
}
