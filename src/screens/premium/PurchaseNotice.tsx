import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const bannerProps = {
  activated: { tone: 'success' },
  pending: { tone: 'warning', icon: Clock },
  failed: { tone: 'error' },
  rejected: { tone: 'error' },
  cancelled: { tone: 'neutral' },
  nothingToRestore: { tone: 'info' },
  ended: { tone: 'info' },
  storeUnreachable: { tone: 'warning', icon: CloudOff },
  unconfirmed: { tone: 'warning', icon: CloudOff },
  unavailable: { tone: 'info' },
} as const;

export type NoticeName = keyof typeof bannerProps;

type Props = { name: NoticeName; reason?: string };

export default function PurchaseNotice({ name, reason }: Props) {
  const { t } = useTranslation();
  const title = t(`premium.notices.${name}.title`);
  // Banner announces only errors.
  useAnnouncement(bannerProps[name].tone === 'error' ? undefined : title);

  return (
    <Banner
      {...bannerProps[name]}
      title={title}
      message={t(`premium.notices.${name}.message`, { reason })}
    />
  );
}
