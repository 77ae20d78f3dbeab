import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import type { OwnVerification } from '../../api/schema.generated';
import Button from '../../components/Button';
import SettingsGroup from '../../components/SettingsGroup';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { QueryResult } from '../shared/QueryView';
import StaleDataNote from '../shared/StaleDataNote';
import DocumentRow, { DOCUMENT_TYPES } from './DocumentRow';
import VerificationLayout from './VerificationLayout';

type Props = {
  verification: OwnVerification;
  query: QueryResult<OwnVerification>;
};

/** A submission that is in review or approved. */
export default function ReviewStatus({ verification, query }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeTime } = useDateFormat();
  const { stage, submittedAt } = verification;
  const isVerified = stage === 'verified';

  /** Sign-up has no tabs below this screen, and must not stay in the history. */
  function openTab(screen: 'Discover' | 'Profile') {
    navigation.reset({ routes: [{ name: 'Tabs', params: { screen } }] });
  }

  return (
    <VerificationLayout
      verification={verification}
      footer={
        isVerified ? (
          <Button
            label={t('verification.browse')}
            onPress={() => openTab('Discover')}
          />
        ) : (
          <Button
            label={t('verification.viewProfile')}
            variant="outline"
            onPress={() => openTab('Profile')}
          />
        )
      }
    >
      <StaleDataNote query={query} />
      <SettingsGroup>
        {DOCUMENT_TYPES.map(type => (
          <DocumentRow
            key={type}
            type={type}
            description={
              submittedAt
                ? t('verification.sent', {
                    time: formatRelativeTime(submittedAt),
                  })
                : undefined
            }
            status={
              isVerified
                ? {
                    tone: 'success',
                    icon: BadgeCheck,
                    label: t('verification.approved'),
                  }
                : {
                    tone: 'warning',
                    icon: Clock,
                    label: t('options.verification.pending'),
                  }
            }
          />
        ))}
      </SettingsGroup>
    </VerificationLayout>
  );
}
