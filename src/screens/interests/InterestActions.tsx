import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import RowText from '../../components/RowText';
import { spacing } from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { ProfileCard } from '../../utils/profileCards';
import InterestAnswerButtons from './InterestAnswerButtons';
import InterestWriteStatus from './InterestWriteStatus';
import ResolveInterestButton from './ResolveInterestButton';
import SendInterestSheet from './SendInterestSheet';
import { useCanOpenChats } from './useCanOpenChats';
import { useRelationship } from './useRelationship';

type Props = { card: ProfileCard };

/** The bottom action of a profile, for each state of the relationship. */
export default function InterestActions({ card }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useDateFormat();
  const candidateName = useActor().profile.displayName;
  const canOpenChats = useCanOpenChats();
  const relationship = useRelationship(card);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renderAction() {
    switch (relationship.state) {
      case 'none':
        return (
          <Button
            label={t('interests.actions.send')}
            icon={Send}
            onPress={() => setIsSheetOpen(true)}
          />
        );
      case 'queued':
        return <InterestWriteStatus write={relationship.write} />;
      case 'received':
        return (
          <InterestAnswerButtons
            card={card}
            interestId={relationship.interestId}
          />
        );
      case 'sent':
        return (
          <View style={styles.sent}>
            <RowText
              title={t('interests.relationship.sent')}
              description={t('interests.relationship.awaitingAnswer')}
            />
            <ResolveInterestButton
              action="withdraw"
              variant="outline"
              card={card}
              interestId={relationship.interestId}
            />
          </View>
        );
      case 'accepted':
        return canOpenChats ? (
          <Button
            label={t('interests.actions.openChat')}
            icon={MessageCircle}
            onPress={() =>
              navigation.navigate(
                'Chat',
                { interestId: relationship.interestId },
                { pop: true },
              )
            }
          />
        ) : (
          <Banner
            tone="success"
            message={t('interests.chatIsPrivate', { candidateName })}
          />
        );
      case 'cooldown':
        return (
          <Banner
            tone="neutral"
            message={t('interests.cooldown', {
              date: formatShortDate(relationship.endsAt),
            })}
          />
        );
      case 'unavailable':
        return <Banner tone="neutral" message={t('interests.unavailable')} />;
    }
  }

  return (
    <>
      {renderAction()}
      <SendInterestSheet
        card={card}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.xs,
  },
});
