import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { StaffAccount } from '../../api/schema.generated';
import notFoundImage from '../../assets/images/illustrations/empty-shortlist.webp';
import AppText from '../../components/AppText';
import StatusView from '../../components/StatusView';
import AccountStatusRow from './AccountStatusRow';
import AccountSummaryCard from './AccountSummaryCard';
import ProfileEvidenceCard from './ProfileEvidenceCard';
import { staffStyles } from './staffStyles';
import { useRefetchOnFocus } from './useRefetchOnFocus';

type Props = {
  account: StaffAccount | null;
  onChanged(account: StaffAccount): void;
  onOutdated(): void;
};

export default function AccountLookupResult({
  account,
  onChanged,
  onOutdated,
}: Props) {
  const { t } = useTranslation();
  useRefetchOnFocus(onOutdated);

  if (account === null) {
    return (
      <StatusView
        illustration={notFoundImage}
        title={t('staff.accounts.notFoundTitle')}
        message={t('staff.accounts.notFoundMessage')}
      />
    );
  }
  return (
    <ScrollView tabIndex={0} contentContainerStyle={staffStyles.sections}>
      <AccountSummaryCard account={account}>
        {account.canChangeStatus && (
          <AccountStatusRow account={account} onChanged={onChanged} />
        )}
      </AccountSummaryCard>
      {account.profile && (
        <ProfileEvidenceCard
          profile={account.profile}
          onRetryPhoto={onOutdated}
        />
      )}
      <AppText variant="secondary" color="textMuted" isCentered>
        {t('staff.auditNote')}
      </AppText>
    </ScrollView>
  );
}
