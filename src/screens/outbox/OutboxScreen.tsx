import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import sentIllustration from '../../assets/images/illustrations/interest-sent.webp';
import AppText from '../../components/AppText';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import StatusView from '../../components/StatusView';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/types';
import { selectUnsentItems } from '../../store/outbox/outboxSlice';
import OutboxItemCard from './OutboxItemCard';

export default function OutboxScreen({ navigation }: ScreenProps<'Outbox'>) {
  const { t } = useTranslation();
  const items = useAppSelector(selectUnsentItems);
  const header = (
    <Header title={t('offline.outbox.title')} onBack={navigation.goBack} />
  );

  if (items.length === 0) {
    return (
      <Screen header={header}>
        <StatusView
          illustration={sentIllustration}
          title={t('offline.outbox.emptyTitle')}
          message={t('offline.outbox.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable contentStyle={styles.content}>
      <AppText color="textMuted" style={styles.introduction}>
        {t('offline.outbox.introduction')}
      </AppText>
      {items.map(item => (
        <OutboxItemCard key={item.id} item={item} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  introduction: { padding: spacing.xs },
});
