import { useTranslation } from 'react-i18next';
import type { CandidateLink } from '../../api/schema.generated';
import Avatar from '../../components/Avatar';
import MemberRow from '../../components/MemberRow';
import SettingsGroup from '../../components/SettingsGroup';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import LeaveSearchRow from './LeaveSearchRow';

type Props = { link: CandidateLink };

export default function SuspendedLinkCard({ link }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <SettingsGroup>
      <MemberRow
        avatar={
          !isLargeText && (
            <Avatar
              photo={null}
              gender={null}
              profileId={link.linkId}
              size={64}
              shape="square"
            />
          )
        }
        title={link.displayName}
        subtitle={t('guardian.home.suspended')}
      />
      <LeaveSearchRow link={link} />
    </SettingsGroup>
  );
}
