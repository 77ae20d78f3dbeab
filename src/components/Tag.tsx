import { tones } from '../constants/theme';
import Pill from './Pill';

type Props = { label: string };

export default function Tag({ label }: Props) {
  return (
    <Pill label={label} size="regular" weight="medium" {...tones.primary} />
  );
}
