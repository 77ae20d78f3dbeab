import UsersRound from 'lucide-react-native/icons/users-round';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import LeaveSearchRow from './LeaveSearchRow';
import { LinkedCandidateContext } from './LinkedCandidateContext';

/** A guardian's link to the candidate whom they act for. */
export default function CandidateLinkGroup() {
  const { t } = useTranslation();
  const candidate = use(LinkedCandidateContext);

  if (candidate === undefined) {
    return null;
  }
  return (
    <SettingsGroup title={t('guardian.link.title')}>
      <SettingsRow
        icon={UsersRound}
        label={t('guardian.area.relationship')}
        value={t(`options.guardianRelationship.${candidate.relationship}`)}
      />
      <LeaveSearchRow link={candidate} />
    </SettingsGroup>
  );
}
