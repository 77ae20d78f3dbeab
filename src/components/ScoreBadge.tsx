import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import Pill from './Pill';
import StatusPill from './StatusPill';

type Props = {
  score: number;
  /** The smaller, tinted form for list rows. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function ScoreBadge({ score, isCompact = false, style }: Props) {
  const { t } = useTranslation();
  const label = t('common.valuesScore', { score });

  return isCompact ? (
    <StatusPill label={label} tone="success" style={style} />
  ) : (
    <Pill
      label={label}
      size="regular"
      foreground="onPrimary"
      background="success"
      isOnPhoto
      style={style}
    />
  );
}
