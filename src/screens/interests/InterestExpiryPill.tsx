import { differenceInHours } from 'date-fns/differenceInHours';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import StatusPill from '../../components/StatusPill';

const HOURS_PER_DAY = 24;
const WARNING_DAY_COUNT = 7;

type Props = { expiresAt: string };

export default function InterestExpiryPill({ expiresAt }: Props) {
  const { t } = useTranslation();
  const hourCount = differenceInHours(expiresAt, new Date());
  // The server decides expiry, so a fast device clock must not show 0 or less.
  const dayCount = Math.max(Math.ceil(hourCount / HOURS_PER_DAY), 1);

  return (
    <StatusPill
      icon={Clock}
      label={t('interests.expiresIn', { count: dayCount })}
      tone={dayCount <= WARNING_DAY_COUNT ? 'warning' : 'neutral'}
    />
  );
}
