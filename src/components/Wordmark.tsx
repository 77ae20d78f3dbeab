import { useTranslation } from 'react-i18next';
import type { ColorName } from '../constants/theme';
import { typefaces } from '../constants/typography';
import { useLanguage } from '../hooks/useLanguage';
import AppText from './AppText';

const LINE_HEIGHT_RATIO = 1.3;

type Props = { fontSize?: number; color?: ColorName };

export default function Wordmark({ fontSize = 28, color = 'primary' }: Props) {
  const { t } = useTranslation();
  const { lineHeightScale } = typefaces[useLanguage()];
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO * lineHeightScale);

  return (
    <AppText
      role="heading"
      weight="accent"
      color={color}
      allowFontScaling={false}
      style={{ fontSize, lineHeight }}
    >
      {t('common.appName')}
    </AppText>
  );
}
