import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import introIllustration from '../../assets/images/illustrations/verification-intro.webp';
import pendingIllustration from '../../assets/images/illustrations/verification-pending.webp';
import rejectedIllustration from '../../assets/images/illustrations/verification-rejected.webp';
import StatusView from '../../components/StatusView';
import { useActor } from '../../hooks/useActor';

const illustrations = {
  none: introIllustration,
  pending: pendingIllustration,
  rejected: rejectedIllustration,
};

type Props = { status: keyof typeof illustrations };

/** Replaces other members' profiles until the actor's profile is verified. */
export default function UnverifiedView({ status }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isGuardian, profile } = useActor();
  const role = isGuardian ? 'guardian' : 'candidate';
  const values = { name: profile.displayName };
  const action = {
    label: t(`discover.unverified.candidate.${status}.action`),
    onPress: () => navigation.navigate('Verification'),
  };

  return (
    <StatusView
      illustration={illustrations[status]}
      title={t(`discover.unverified.${role}.${status}.title`, values)}
      message={t(`discover.unverified.${role}.${status}.message`, values)}
      action={isGuardian ? undefined : action}
    />
  );
}
