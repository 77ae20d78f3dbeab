import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

type Props = {
  name: string;
  /** False while the report waits in the outbox. */
  isSent: boolean;
  onBlock?: () => void;
  onDone: () => void;
};

export default function ReportConfirmation({
  name,
  isSent,
  onBlock,
  onDone,
}: Props) {
  const { t } = useTranslation();
  const state = isSent ? 'sent' : 'waiting';
  const title = t(`safety.report.${state}Title`);
  useAnnouncement(title);

  return (
    <>
      <View style={styles.summary}>
        <IconCircle
          icon={isSent ? ShieldCheck : Clock}
          tone={isSent ? 'success' : 'warning'}
          size={64}
        />
        <AppText role="heading" variant="sheetTitle" isCentered>
          {title}
        </AppText>
        <AppText variant="bodyLarge" color="textMuted" isCentered>
          {t(`safety.report.${state}Message`, { name })}
        </AppText>
      </View>
      {onBlock && (
        <Card isTinted>
          <AppText color="textBody" isCentered>
            {t('safety.report.blockOffer')}
          </AppText>
          <Button
            label={t('safety.report.block', { name })}
            icon={Ban}
            variant="outline"
            size="compact"
            onPress={onBlock}
          />
        </Card>
      )}
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
