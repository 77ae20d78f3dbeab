import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LinkedCandidatesResponse } from '../../api/schema.generated';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import RowText from '../../components/RowText';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import CandidateCard from './CandidateCard';
import FirstRunCard from './FirstRunCard';
import LeaveCandidateButton from './LeaveCandidateButton';
import SuspendedLinkCard from './SuspendedLinkCard';

type Props = { links: LinkedCandidatesResponse };

export default function LinkedCandidateList({
  links: { candidates, suspendedLinks },
}: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const allLinks = [...candidates, ...suspendedLinks];

  function openCodeEntry() {
    navigation.navigate('RedeemInvite');
  }

  if (allLinks.length === 0) {
    return <FirstRunCard onEnterCode={openCodeEntry} />;
  }
  return (
    <>
      {candidates.map(candidate => (
        <CandidateCard key={candidate.linkId} candidate={candidate} />
      ))}
      {suspendedLinks.map(link => (
        <SuspendedLinkCard key={link.linkId} link={link} />
      ))}
      <Card isTinted>
        <View style={styles.prompt}>
          {!isLargeText && (
            <IconCircle icon={UserRoundPlus} tone="surface" size={42} />
          )}
          <RowText
            title={t('guardian.home.addTitle')}
            description={t('guardian.home.addMessage')}
          />
        </View>
        <Button
          label={t('guardian.home.enterCode')}
          variant="outline"
          size="compact"
          onPress={openCodeEntry}
        />
      </Card>
      <LeaveCandidateButton links={allLinks} />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
