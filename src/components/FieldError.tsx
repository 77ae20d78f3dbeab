import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useAnnouncement } from '../hooks/useAnnouncement';
import IconText from './IconText';

type Props = { message?: string };

export default function FieldError({ message }: Props) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }

  return (
    <IconText role="alert" icon={CircleAlert} weight="medium" color="primary">
      {message}
    </IconText>
  );
}
