import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import HeartOff from 'lucide-react-native/icons/heart-off';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReportReason } from '../../api/schema.generated';

export const REPORT_REASON_ICONS: Record<ReportReason, LucideIcon> = {
  fake: UserRoundX,
  abusive: MessageCircleWarning,
  not_serious: HeartOff,
  other: Flag,
};
