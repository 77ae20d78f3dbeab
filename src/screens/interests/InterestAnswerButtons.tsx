import Check from 'lucide-react-native/icons/check';
import ButtonRow from '../../components/ButtonRow';
import type { ProfileCard } from '../../utils/profileCards';
import InterestWriteStatus from './InterestWriteStatus';
import ResolveInterestButton from './ResolveInterestButton';
import { useQueuedResolution } from './useInterestWrites';

type Props = {
  card: ProfileCard;
  interestId: string;
  size?: 'regular' | 'compact';
};

export default function InterestAnswerButtons(props: Props) {
  const write = useQueuedResolution(props.interestId);

  if (write) {
    return <InterestWriteStatus write={write} />;
  }
  // The key closes an open dialog when a list recycles this row for another interest.
  return (
    <ButtonRow key={props.interestId}>
      <ResolveInterestButton {...props} action="decline" variant="neutral" />
      <ResolveInterestButton
        {...props}
        action="accept"
        variant="success"
        icon={props.size === 'compact' ? Check : undefined}
      />
    </ButtonRow>
  );
}
