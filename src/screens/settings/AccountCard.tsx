import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../../api/schema.generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getSignInMethod } from '../../utils/identifiers';
import { formatWrappableIdentifier } from '../account/formatWrappableIdentifier';
import { signInMethodIcons } from '../auth/signInMethodIcons';

type Props = { account: Account };

export default function AccountCard({ account }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card accessible isTinted style={styles.card}>
      {!isLargeText && (
        <IconCircle
          icon={signInMethodIcons[getSignInMethod(account)]}
          tone="solid"
          size={46}
        />
      )}
      <View style={styles.text}>
        <AppText variant="secondary" color="textMuted">
          {t('settings.signedInWith')}
        </AppText>
        <AppText language="en" variant="label" style={styles.identifier}>
          {formatWrappableIdentifier(account.phoneOrEmail)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, alignItems: 'flex-start' },
  identifier: { maxWidth: '100%' },
});
