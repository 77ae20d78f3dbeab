import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import accountClosedImage from '../../assets/images/illustrations/account-closed.webp';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Illustration from '../../components/Illustration';

export default function DeletedMemberCard() {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <Illustration source={accountClosedImage} />
      <AppText role="heading" variant="sheetTitle" isCentered>
        {t('staff.deletedMember')}
      </AppText>
      <AppText variant="bodyLarge" color="textMuted" isCentered>
        {t('staff.report.targetDeleted')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
});
