import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  AccountStatus,
  StaffAccount,
  VerificationStatus,
} from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import StatusPill from '../../components/StatusPill';
import { spacing, type Tone } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getSignInMethod } from '../../utils/identifiers';
import { formatWrappableIdentifier } from '../account/formatWrappableIdentifier';
import { signInMethodIcons } from '../auth/signInMethodIcons';
import { staffStyles } from './staffStyles';

const toneByStatus: Record<AccountStatus | VerificationStatus, Tone> = {
  active: 'info',
  blocked: 'solid',
  deleting: 'neutral',
  none: 'neutral',
  pending: 'warning',
  verified: 'success',
  rejected: 'error',
};

type Props = PropsWithChildren<{ account: StaffAccount; title?: string }>;

/** `children` are its last rows. */
export default function AccountSummaryCard({
  account,
  title,
  children,
}: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatDate } = useDateFormat();
  const { profile, phoneOrEmail, status } = account;
  const name =
    account.displayName ??
    t(status === 'deleting' ? 'staff.deletedMember' : 'staff.account.unnamed');

  return (
    <SettingsGroup title={title}>
      <View style={styles.header}>
        {!isLargeText && (
          <Avatar
            photo={profile?.photos[0]}
            gender={null}
            profileId={account.id}
            size={56}
          />
        )}
        <View style={staffStyles.rowText}>
          <AppText variant="header">
            {profile
              ? t('common.nameAndAge', { name, age: profile.age })
              : t('staff.name', { name })}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {t(`staff.account.roles.${account.role ?? 'none'}`, {
              context: profile?.gender,
            })}
          </AppText>
        </View>
        <View style={styles.pills}>
          <StatusPill
            label={t(`staff.account.statuses.${status}`)}
            tone={toneByStatus[status]}
          />
          {profile && (
            <StatusPill
              label={t(`options.verification.${profile.verification}`)}
              tone={toneByStatus[profile.verification]}
            />
          )}
          {account.isPremium && (
            <StatusPill
              icon={Crown}
              label={t('staff.account.premium')}
              tone="warning"
            />
          )}
        </View>
      </View>
      {phoneOrEmail !== null && (
        <SettingsRow
          icon={signInMethodIcons[getSignInMethod({ phoneOrEmail })]}
          label={t('staff.account.signIn')}
          value={formatWrappableIdentifier(phoneOrEmail)}
        />
      )}
      <SettingsRow
        icon={CalendarDays}
        label={t('staff.account.joined')}
        value={formatDate(account.createdAt)}
      />
      {profile && (
        <SettingsRow
          icon={Flag}
          label={t('staff.account.reportCount')}
          value={String(account.reportCount)}
        />
      )}
      {children}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, width: '100%' },
});
