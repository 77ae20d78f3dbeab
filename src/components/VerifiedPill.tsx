import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import Pill from './Pill';

type Props = { isOnPhoto?: boolean; style?: StyleProp<ViewStyle> };

export default function VerifiedPill({ isOnPhoto = false, style }: Props) {
  const { t } = useTranslation();

  return (
    <Pill
      label={t('common.verified')}
      icon={BadgeCheck}
      size="compact"
      foreground="success"
      background={isOnPhoto ? 'surface' : 'successTint'}
      isOnPhoto={isOnPhoto}
      style={style}
    />
  );
}
