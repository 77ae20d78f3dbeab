import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { tones, type Tone } from '../constants/theme';
import Pill from './Pill';

type Props = {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
};

export default function StatusPill({ tone = 'neutral', ...pillProps }: Props) {
  return <Pill size="compact" {...tones[tone]} {...pillProps} />;
}
