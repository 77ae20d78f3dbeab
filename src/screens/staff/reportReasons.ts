import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import Flag from 'lucide-react-native/icons/flag';
import HeartOff from 'lucide-react-native/icons/heart-off';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReportReason } from '../../api/schema.generated';

const iconByReason = {
  fake: VenetianMask,
  abusive: MessageSquareWarning,
  not_serious: HeartOff,
  other: Flag,
};

/** `reason` is null after the reporter or the reported member was purged. */
export function describeReason(
  reason: ReportReason | null,
  t: TFunction,
): { icon: LucideIcon; label: string } {
  return reason
    ? { icon: iconByReason[reason], label: t(`options.reportReason.${reason}`) }
    : { icon: Eraser, label: t('staff.reports.erasedReason') };
}
