import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import IconButton, { type IconButtonVariant } from './IconButton';

type Props = { onPress: () => void; variant?: IconButtonVariant };

export default function BackButton({ onPress, variant }: Props) {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={ArrowLeft}
      label={t('common.back')}
      variant={variant}
      onPress={onPress}
    />
  );
}
