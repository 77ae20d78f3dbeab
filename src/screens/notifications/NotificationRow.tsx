import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Handshake from 'lucide-react-native/icons/handshake';
import IdCard from 'lucide-react-native/icons/id-card';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  NotificationKind,
  NotificationResponse,
} from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconCircle from '../../components/IconCircle';
import RichText from '../../components/RichText';
import Touchable from '../../components/Touchable';
import {
  colors,
  iconSizes,
  radii,
  spacing,
  type Tone,
} from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMe } from '../../hooks/useMe';
import { getPeriod } from './periods';

const iconsByKind: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> =
  {
    interest_received: { icon: Mail, tone: 'primary' },
    interest_accepted: { icon: Handshake, tone: 'success' },
    photo_request_received: { icon: KeyRound, tone: 'primary' },
    photo_request_granted: { icon: Images, tone: 'success' },
    verification_approved: { icon: BadgeCheck, tone: 'success' },
    verification_rejected: { icon: ShieldAlert, tone: 'warning' },
    photo_removed_by_staff: { icon: ImageOff, tone: 'warning' },
    guardian_linked: { icon: UserRoundCheck, tone: 'info' },
    guardian_left: { icon: UserRoundMinus, tone: 'neutral' },
    guardian_edited_profile: { icon: Pencil, tone: 'info' },
    guardian_changed_identity: { icon: IdCard, tone: 'warning' },
    guardian_managed_interest: { icon: UsersRound, tone: 'info' },
  };

type Props = {
  notification: NotificationResponse;
  onPress: (notification: NotificationResponse) => void;
};

export default function NotificationRow({ notification, onPress }: Props) {
  const { t } = useTranslation();
  const { formatRelativeTime, formatShortDate } = useDateFormat();
  const isGuardian = useMe().user.role === 'guardian';
  const isLargeText = useIsLargeText();
  const { createdAt, isRead, kind } = notification;
  const { icon, tone } = iconsByKind[kind];

  return (
    <Touchable
      onPress={() => onPress(notification)}
      style={[styles.row, !isRead && styles.unreadRow]}
    >
      {!isLargeText && (
        <IconCircle icon={icon} tone={isRead ? tone : 'surface'} size={44} />
      )}
      <View style={styles.text}>
        <RichText
          i18nKey={getSentenceKey(kind, isGuardian)}
          values={{
            name:
              notification.otherMemberName ?? t('notifications.unnamedMember'),
            guardianName:
              notification.guardianName ?? t('notifications.unnamedGuardian'),
            candidateName: notification.candidateName,
            // The candidate's gender also determines that of the other member.
            context: notification.candidateGender,
          }}
          color="textBody"
          boldColor="textPrimary"
        />
        <AppText variant="caption" color="textMuted">
          {getPeriod(createdAt) === 'earlier'
            ? formatShortDate(createdAt)
            : formatRelativeTime(createdAt)}
        </AppText>
      </View>
      {isRead ? (
        <Icon icon={ChevronRight} color="borderControl" />
      ) : (
        <View
          role="img"
          aria-label={t('notifications.unread')}
          style={styles.unreadDot}
        />
      )}
    </Touchable>
  );
}

function getSentenceKey(kind: NotificationKind, isGuardian: boolean) {
  const hasGuardianSentence =
    kind === 'interest_received' ||
    kind === 'interest_accepted' ||
    kind === 'verification_approved';
  return isGuardian && hasGuardianSentence
    ? (`notifications.guardianKinds.${kind}` as const)
    : (`notifications.kinds.${kind}` as const);
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderCard,
    borderRadius: radii.card,
  },
  unreadRow: {
    borderColor: colors.primaryTintBorder,
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1, gap: 2 },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    // As wide as the chevron, so that the text does not wrap differently once read.
    margin: (iconSizes.md - spacing.sm) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
