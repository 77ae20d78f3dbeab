import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { spacing } from '../../constants/theme';
import { useActor } from '../../hooks/useActor';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ProfileCard } from '../../utils/profileCards';
import InterestAnswerButtons from './InterestAnswerButtons';
import InterestWriteStatus from './InterestWriteStatus';
import ResolveInterestButton from './ResolveInterestButton';
import SendInterestSheet from './SendInterestSheet';
import { useRelationship } from './useRelationship';

type Props = { card: ProfileCard };

/** The bottom action of a profile, for each state of the relationship. */
export default function InterestActions({ card }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useDateFormat();
  const { canReadChats, profile } = useActor();
  const isLargeText = useIsLargeText();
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
          <View style={[styles.sent, !isLargeText && styles.row]}>
            <View style={styles.sentText}>
              <AppText variant="label">
                {t('interests.relationship.sent')}
              </AppText>
              <AppText variant="secondary" color="textMuted">
                {t('interests.relationship.awaitingAnswer')}
              </AppText>
            </View>
            <ResolveInterestButton
              action="withdraw"
              variant="outline"
              card={card}
              interestId={relationship.interestId}
            />
          </View>
        );
      case 'accepted':
        return canReadChats ? (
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
            message={t('interests.chatIsPrivate', {
              candidateName: profile.displayName,
            })}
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
  sent: { gap: spacing.sm, paddingStart: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  sentText: { flexGrow: 1, flexShrink: 1 },
});
