import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import Pill from './Pill';

type Props = { isOnPhoto?: boolean };

export default function VerifiedPill({ isOnPhoto = false }: Props) {
  const { t } = useTranslation();

  return (
    <Pill
      label={t('common.verified')}
      icon={BadgeCheck}
      size="compact"
      foreground="success"
      background={isOnPhoto ? 'surface' : 'successTint'}
      isOnPhoto={isOnPhoto}
    />
  );
}
