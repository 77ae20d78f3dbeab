import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import closedIllustration from '../../assets/images/illustrations/account-closed.webp';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import Illustration from '../../components/Illustration';
import Screen from '../../components/Screen';
import TwoColorHeading from '../../components/TwoColorHeading';
import { spacing } from '../../constants/theme';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useMe } from '../../hooks/useMe';
import DeletionHeader from './DeletionHeader';
import { formatWrappableIdentifier } from './formatWrappableIdentifier';
import { useAccountDeletion } from './useAccountDeletion';

type Props = { onBack: () => void; onCancel: () => void };

export default function DeletionConfirmationStep({ onBack, onCancel }: Props) {
  const { t } = useTranslation();
  const { user } = useMe();
  const isShortScreen = useIsShortScreen();
  const { deleteAccount, isDeleting, errorMessage } = useAccountDeletion();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  // Leaving would look like a cancellation, but the request cannot be cancelled.
  const goBack = isDeleting ? undefined : onBack;
  usePreventRemove(isDeleting, () => {});
  useHardwareBack(goBack);

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={<DeletionHeader stepNumber={2} onBack={goBack} />}
    >
      <View style={styles.question}>
        {!isShortScreen && (
          <Illustration source={closedIllustration} maxHeight={232} />
        )}
        <View style={styles.group}>
          <TwoColorHeading i18nKey="account.deletion.confirmTitle" isCentered />
          <AppText language="en" variant="label" isCentered>
            {formatWrappableIdentifier(user.phoneOrEmail)}
          </AppText>
          <AppText variant="bodyLarge" color="textMuted" isCentered>
            {t(
              user.status === 'blocked'
                ? 'account.deletion.identifierReserved'
                : 'account.deletion.identifierReleased',
            )}
          </AppText>
        </View>
        <Card
          isTinted={isAcknowledged}
          isPadded={false}
          style={styles.acknowledgement}
        >
          <Checkbox
            label={t('account.deletion.acknowledgement')}
            isChecked={isAcknowledged}
            onChange={setIsAcknowledged}
          />
        </Card>
      </View>
      <View style={styles.group}>
        {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
        <Button
          variant="destructive"
          label={t(errorMessage ? 'common.retry' : 'account.deletion.confirm')}
          isDisabled={!isAcknowledged}
          isBusy={isDeleting}
          onPress={deleteAccount}
        />
        <Button
          variant="neutral"
          label={t('account.deletion.keep')}
          isDisabled={isDeleting}
          onPress={onCancel}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.md },
  question: { flexGrow: 1, gap: spacing.lg },
  acknowledgement: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  group: { gap: spacing.sm },
});
