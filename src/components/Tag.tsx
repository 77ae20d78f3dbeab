import type { LucideIcon } from 'lucide-react-native';
import { tones, type Tone } from '../constants/theme';
import Pill from './Pill';

type Props = { label: string; tone?: Tone; icon?: LucideIcon };

export default function Tag({ label, tone = 'primary', icon }: Props) {
  return (
    <Pill
      label={label}
      icon={icon}
      size="regular"
      weight="medium"
      {...tones[tone]}
    />
  );
}
