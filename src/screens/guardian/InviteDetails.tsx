import type { TFunction } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GuardianInvite } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import StatusPill from '../../components/StatusPill';
import { spacing } from '../../constants/theme';
import { useCountdown } from '../../hooks/useCountdown';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../utils/toast';
import { formatInviteCode } from './inviteCode';
import InviteCodeCells from './InviteCodeCells';

type Props = {
  invite: GuardianInvite;
  receivedAt: number;
  isBusy: boolean;
  onCreate: () => void;
  onReplace: () => void;
};

/** The countdown starts at mount, so the parent remounts this for each response. */
export default function InviteDetails({
  invite,
  receivedAt,
  isBusy,
  onCreate,
  onReplace,
}: Props) {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const [cacheAgeSeconds] = useState(() =>
    Math.floor((Date.now() - receivedAt) / 1000),
  );
  const remainingSeconds = useCountdown(
    invite.remainingSeconds - cacheAgeSeconds,
  );
  const isExpired = remainingSeconds <= 0;

  function shareCode() {
    shareText(
      t('guardian.invite.shareText', { code: formatInviteCode(invite.code) }),
    ).catch(() => showErrorToast(t('errors.unexpected')));
  }

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="section">
            {t('guardian.invite.title')}
          </AppText>
          <StatusPill
            icon={Clock}
            tone={isExpired ? 'solid' : 'surface'}
            label={
              isExpired
                ? t('guardian.invite.expired')
                : formatRemainingTime(remainingSeconds, t)
            }
          />
        </View>
        <AppText variant="secondary" color="textMuted">
          {t(`guardian.invite.${isExpired ? 'expiredMessage' : 'message'}`)}
        </AppText>
      </View>
      <InviteCodeCells
        accessible
        role="img"
        // The spaces make a screen reader spell the code.
        aria-label={t('guardian.invite.codeLabel', {
          code: [...invite.code].join(' '),
        })}
        code={invite.code}
        variant={isExpired ? 'expired' : 'valid'}
      />
      {isExpired ? (
        <Button
          label={t('guardian.invite.createAgain')}
          icon={RefreshCw}
          size="compact"
          isBusy={isBusy}
          onPress={onCreate}
        />
      ) : (
        <View style={styles.actions}>
          <Button
            label={t('guardian.invite.share')}
            icon={Share2}
            size="compact"
            isBusy={isBusy}
            onPress={shareCode}
            style={styles.shareButton}
          />
          <IconButton
            icon={RefreshCw}
            label={t('guardian.invite.replace')}
            variant="surface"
            size={44}
            isDisabled={isBusy}
            onPress={onReplace}
          />
        </View>
      )}
    </>
  );
}

function formatRemainingTime(remainingSeconds: number, t: TFunction): string {
  const minuteCount = Math.ceil(remainingSeconds / 60);
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) {
    return t('guardian.invite.remainingMinutes', { minutes });
  }
  return minutes === 0
    ? t('guardian.invite.remainingHours', { hours })
    : t('guardian.invite.remainingHoursAndMinutes', { hours, minutes });
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shareButton: { flex: 1 },
});
