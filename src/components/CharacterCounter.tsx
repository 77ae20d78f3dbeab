import { useTranslation } from 'react-i18next';
import { countCodePoints } from '../utils/text';
import AppText from './AppText';

type Props = { text: string; maximum: number };

export default function CharacterCounter({ text, maximum }: Props) {
  const { t } = useTranslation();
  const current = countCodePoints(text);
  const isOverLimit = current > maximum;

  return (
    <AppText
      aria-label={t('common.characterCount', { current, maximum })}
      variant="secondary"
      language="en"
      weight={isOverLimit ? 'bold' : 'regular'}
      color={isOverLimit ? 'primary' : 'textMuted'}
    >
      {`${current}/${maximum}`}
    </AppText>
  );
}
