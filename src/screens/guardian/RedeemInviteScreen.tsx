import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getErrorMessage,
  isResponseError,
  isTransportError,
} from '../../api/errors';
import { useRedeemInviteMutation } from '../../api/linkedCandidatesApi';
import {
  guardianRelationshipValues,
  type RedeemInviteRequest,
} from '../../api/schema.generated';
import inviteIllustration from '../../assets/images/illustrations/guardian-invite.webp';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Header from '../../components/Header';
import Illustration from '../../components/Illustration';
import Screen from '../../components/Screen';
import Select from '../../components/Select';
import TwoColorHeading from '../../components/TwoColorHeading';
import { spacing } from '../../constants/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { ScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../utils/toast';
import { INVITE_CODE_LENGTH } from './inviteCode';
import InviteCodeField from './InviteCodeField';

export default function RedeemInviteScreen({
  navigation,
}: ScreenProps<'RedeemInvite'>) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const [redeemInvite, redemption] = useRedeemInviteMutation();
  const { control, formState, handleSubmit, setError } =
    useForm<RedeemInviteRequest>({ defaultValues: { code: '' } });
  const requestError = formState.errors.root?.message;
  const relationshipOptions = guardianRelationshipValues.map(value => ({
    value,
    label: t(`options.guardianRelationship.${value}`),
  }));

  async function linkCandidate(request: RedeemInviteRequest) {
    const { data, error } = await redeemInvite(request);
    if (error) {
      const isCodeError =
        isResponseError(error) && error.validationErrors[0]?.field === 'code';
      setError(
        isCodeError ? 'code' : 'root',
        { message: getErrorMessage(error) },
        { shouldFocus: isCodeError },
      );
      return;
    }
    showSuccessToast(t('guardian.redeem.success', { name: data.displayName }));
    navigation.popTo('GuardianTabs');
  }

  return (
    <Screen
      isScrollable
      gutter="wide"
      contentStyle={styles.content}
      header={<Header onBack={navigation.goBack} />}
      footer={
        <View style={styles.footer}>
          {requestError ? <Banner tone="error" message={requestError} /> : null}
          <Button
            label={t(
              isTransportError(redemption.error)
                ? 'common.retry'
                : 'guardian.redeem.submit',
            )}
            isBusy={formState.isSubmitting}
            onPress={handleSubmit(linkCandidate)}
          />
        </View>
      }
    >
      {!isShortScreen && (
        <Illustration source={inviteIllustration} maxHeight={200} />
      )}
      <View style={styles.heading}>
        <TwoColorHeading i18nKey="guardian.redeem.title" isCentered />
        <AppText variant="bodyLarge" color="textMuted" isCentered>
          {t('guardian.redeem.message')}
        </AppText>
      </View>
      <Controller
        control={control}
        name="code"
        rules={{
          validate: code =>
            code.length === INVITE_CODE_LENGTH ||
            t('guardian.redeem.codeIncomplete'),
        }}
        render={({ field, fieldState }) => (
          <InviteCodeField
            ref={field.ref}
            label={t('guardian.redeem.codeLabel')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="relationship"
        rules={{ required: t('guardian.redeem.relationshipRequired') }}
        render={({ field, fieldState }) => (
          <Select
            label={t('guardian.redeem.relationshipLabel')}
            placeholder={t('guardian.redeem.relationshipPlaceholder')}
            options={relationshipOptions}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Banner
        tone="neutral"
        icon={ShieldCheck}
        message={t('guardian.redeem.note')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
  heading: { gap: spacing.sm },
  footer: { gap: spacing.md },
});
