import UsersRound from 'lucide-react-native/icons/users-round';
import IconText from '../../components/IconText';

type Props = { label: string };

/** The line of a list card that states a guardian's involvement. */
export default function GuardianLabel({ label }: Props) {
  return (
    <IconText icon={UsersRound} weight="medium" color="info">
      {label}
    </IconText>
  );
}
