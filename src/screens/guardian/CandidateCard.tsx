import { useNavigation } from '@react-navigation/native';
import type { LinkedCandidate } from '../../api/schema.generated';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import type { SearchScreenParams } from '../../navigation/types';
import WriteStatusNote from '../shared/WriteStatusNote';
import CandidateShortcuts from './CandidateShortcuts';
import CandidateSummary from './CandidateSummary';
import { useLinkRevocation } from './useLinkRevocation';

type Props = { candidate: LinkedCandidate };

export default function CandidateCard({ candidate }: Props) {
  const navigation = useNavigation();
  const { write } = useLinkRevocation(candidate);
  const { profileId } = candidate;

  function openCandidateArea(destination: SearchScreenParams) {
    navigation.navigate('CandidateArea', { profileId, ...destination });
  }

  return (
    <Card isPadded={false}>
      <CandidateSummary
        candidate={candidate}
        onPress={() =>
          openCandidateArea({ screen: 'Tabs', params: { screen: 'Profile' } })
        }
      />
      <Divider />
      <CandidateShortcuts candidate={candidate} onOpen={openCandidateArea} />
      <WriteStatusNote write={write} />
    </Card>
  );
}
