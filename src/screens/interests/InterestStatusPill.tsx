import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import StatusPill from '../../components/StatusPill';
import type { ProfileCard } from '../../utils/profileCards';
import { useRelationship, type Relationship } from './useRelationship';

const pills = {
  waiting: {
    labelKey: 'interests.writes.waitingShort',
    tone: 'warning',
    icon: Clock,
  },
  failed: {
    labelKey: 'interests.writes.send.failed',
    tone: 'error',
    icon: CircleAlert,
  },
  sent: { labelKey: 'interests.relationship.sent', tone: 'info', icon: Send },
  received: {
    labelKey: 'interests.relationship.received',
    tone: 'primary',
    icon: Mail,
  },
  accepted: {
    labelKey: 'interests.status.accepted',
    tone: 'success',
    icon: Check,
  },
  cooldown: {
    labelKey: 'interests.status.declined',
    tone: 'neutral',
    icon: undefined,
  },
} as const;

type Props = { card: ProfileCard };

/** Renders nothing for a member with whom no interest exists. */
export default function InterestStatusPill({ card }: Props) {
  const { t } = useTranslation();
  const pill = getPill(useRelationship(card));

  return (
    pill && (
      <StatusPill label={t(pill.labelKey)} tone={pill.tone} icon={pill.icon} />
    )
  );
}

function getPill(relationship: Relationship) {
  switch (relationship.state) {
    case 'none':
    case 'unavailable':
      return null;
    case 'queued':
      return relationship.write.error ? pills.failed : pills.waiting;
    default:
      return pills[relationship.state];
  }
}
