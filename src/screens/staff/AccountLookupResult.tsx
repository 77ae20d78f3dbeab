import { useTranslation } from 'react-i18next';
import type { StaffAccount } from '../../api/schema.generated';
import notFoundImage from '../../assets/images/illustrations/empty-discover.webp';
import AppText from '../../components/AppText';
import StatusView from '../../components/StatusView';
import AccountStatusButton from './AccountStatusButton';
import AccountSummaryCard from './AccountSummaryCard';
import ProfileEvidenceCard from './ProfileEvidenceCard';
import ReviewLayout from './ReviewLayout';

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
    <ReviewLayout
      actions={
        account.canChangeStatus && (
          <AccountStatusButton account={account} onChanged={onChanged} />
        )
      }
    >
      <AccountSummaryCard account={account} />
      {account.profile && (
        <ProfileEvidenceCard
          profile={account.profile}
          onRetryPhoto={onOutdated}
        />
      )}
      <AppText variant="secondary" color="textMuted" isCentered>
        {t('staff.auditNote')}
      </AppText>
    </ReviewLayout>
  );
}
