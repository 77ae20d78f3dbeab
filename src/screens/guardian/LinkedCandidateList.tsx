import { useNavigation } from '@react-navigation/native';
import { countLinks } from '../../api/linkedCandidatesApi';
import type { LinkedCandidatesResponse } from '../../api/schema.generated';
import AddCandidateCard from './AddCandidateCard';
import CandidateCard from './CandidateCard';
import FirstRunCard from './FirstRunCard';
import SuspendedLinkCard from './SuspendedLinkCard';

type Props = { links: LinkedCandidatesResponse };

export default function LinkedCandidateList({ links }: Props) {
  const navigation = useNavigation();
  const linkCount = countLinks(links);

  function openCodeEntry() {
    navigation.navigate('RedeemInvite');
  }

  if (linkCount === 0) {
    return <FirstRunCard onEnterCode={openCodeEntry} />;
  }
  return (
    <>
      {links.candidates.map(candidate => (
        <CandidateCard key={candidate.linkId} candidate={candidate} />
      ))}
      {links.suspendedLinks.map(link => (
        <SuspendedLinkCard key={link.linkId} link={link} />
      ))}
      <AddCandidateCard
        isLimitReached={linkCount >= links.maxCandidateCount}
        onEnterCode={openCodeEntry}
      />
    </>
  );
}
