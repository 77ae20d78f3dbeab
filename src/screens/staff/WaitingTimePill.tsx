import { differenceInHours } from 'date-fns/differenceInHours';
import Clock from 'lucide-react-native/icons/clock';
import StatusPill from '../../components/StatusPill';
import { useDateFormat } from '../../hooks/useDateFormat';

const OVERDUE_HOUR_COUNT = 24;

type Props = { arrivalTime: string };

export default function WaitingTimePill({ arrivalTime }: Props) {
  const { formatRelativeTime } = useDateFormat();
  const isOverdue =
    differenceInHours(new Date(), arrivalTime) >= OVERDUE_HOUR_COUNT;

  return (
    <StatusPill
      icon={Clock}
      label={formatRelativeTime(arrivalTime)}
      tone={isOverdue ? 'warning' : 'neutral'}
    />
  );
}
