import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReportReason } from '../../api/schema.generated';
import { REPORT_REASON_ICONS } from '../shared/reportReasonIcons';

/** `reason` is null after the reporter or the reported member was purged. */
export function describeReason(
  reason: ReportReason | null,
  t: TFunction,
): { icon: LucideIcon; label: string } {
  return reason
    ? {
        icon: REPORT_REASON_ICONS[reason],
        label: t(`options.reportReason.${reason}`),
      }
    : { icon: Eraser, label: t('staff.reports.erasedReason') };
}
