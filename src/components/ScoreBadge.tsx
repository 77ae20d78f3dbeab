import { useTranslation } from 'react-i18next';
import Pill from './Pill';
import StatusPill from './StatusPill';

type Props = {
  score: number;
  /** The smaller, tinted form for list rows. */
  isCompact?: boolean;
};

export default function ScoreBadge({ score, isCompact = false }: Props) {
  const { t } = useTranslation();
  const label = t('common.valuesScore', { score });

  return isCompact ? (
    <StatusPill label={label} tone="success" />
  ) : (
    <Pill
      label={label}
      size="regular"
      foreground="onPrimary"
      background="success"
      isOnPhoto
    />
  );
}
