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
import type { RedeemInviteRequest } from '../../api/schema.generated';
import envelopeIllustration from '../../assets/images/illustrations/empty-interests.webp';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Header from '../../components/Header';
import Illustration from '../../components/Illustration';
import Screen from '../../components/Screen';
import TwoColorHeading from '../../components/TwoColorHeading';
import { spacing } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useScrollToField } from '../../hooks/useScrollToField';
import type { ScreenProps } from '../../navigation/types';
import { showSuccessToast } from '../../utils/toast';
import { INVITE_CODE_LENGTH } from './inviteCode';
import InviteCodeField from './InviteCodeField';
import RelationshipField from './RelationshipField';

export default function RedeemInviteScreen({
  navigation,
}: ScreenProps<'RedeemInvite'>) {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortScreen = useIsShortScreen();
  const { scrollRef, contentRef, scrollToField } = useScrollToField();
  const [redeemInvite, redemption] = useRedeemInviteMutation();
  const { control, formState, handleSubmit, setError } =
    useForm<RedeemInviteRequest>({ defaultValues: { code: '' } });
  const requestError = formState.errors.root?.message;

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
      scrollRef={scrollRef}
      isFooterPinned={!isKeyboardVisible}
      header={<Header onBack={navigation.goBack} />}
      footer={
        <View style={styles.footer}>
          {requestError ? (
            <Banner tone="error" message={requestError} isPinned />
          ) : null}
          <Button
            label={t(
              isTransportError(redemption.error)
                ? 'common.retry'
                : 'guardian.redeem.submit',
            )}
            isPinned
            isBusy={formState.isSubmitting}
            onPress={handleSubmit(linkCandidate)}
          />
        </View>
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.form}>
        {!isShortScreen && !isKeyboardVisible && (
          <Illustration source={envelopeIllustration} maxHeight={230} />
        )}
        <TwoColorHeading i18nKey="guardian.redeem.title" isCentered />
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
              isLabelHidden
              hint={t('guardian.redeem.codeHint')}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <RelationshipField control={control} scrollToField={scrollToField} />
        <Banner
          tone="neutral"
          icon={ShieldCheck}
          message={t('guardian.redeem.note')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 20 },
  footer: { gap: spacing.md },
});
