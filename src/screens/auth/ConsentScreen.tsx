import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChooseRoleMutation } from '../../api/authApi';
import { getErrorMessage, isResponseError } from '../../api/errors';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Header from '../../components/Header';
import Illustration from '../../components/Illustration';
import Screen from '../../components/Screen';
import SettingsGroup from '../../components/SettingsGroup';
import TextField from '../../components/TextField';
import TwoColorHeading from '../../components/TwoColorHeading';
import { spacing } from '../../constants/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useScrollToField } from '../../hooks/useScrollToField';
import type { ScreenProps } from '../../navigation/types';
import {
  buildRoleChoice,
  DECLARATIONS_BY_ROLE,
  DEFAULT_CONSENT_VALUES,
  type ConsentValues,
} from './consentForm';
import DeclarationField from './DeclarationField';
import DocumentLinks from './DocumentLinks';
import { roleImages } from './roleImages';

export default function ConsentScreen({
  navigation,
  route,
}: ScreenProps<'Consent'>) {
  const { t } = useTranslation();
  const { role } = route.params;
  const isShortScreen = useIsShortScreen();
  const { scrollRef, contentRef, scrollToField } = useScrollToField();
  const [chooseRole] = useChooseRoleMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: DEFAULT_CONSENT_VALUES,
  });
  const requestError = formState.errors.root?.message;

  async function saveConsent(values: ConsentValues) {
    const { error } = await chooseRole(buildRoleChoice(role, values));
    if (error) {
      const isNameError =
        isResponseError(error) &&
        error.validationErrors[0]?.field === 'displayName';
      setError(
        isNameError ? 'displayName' : 'root',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    }
  }

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      gutter="wide"
      contentStyle={styles.content}
      header={<Header onBack={navigation.goBack} />}
      footer={
        <View style={styles.footer}>
          {requestError ? <Banner tone="error" message={requestError} /> : null}
          <Button
            label={t(requestError ? 'common.retry' : 'auth.consent.submit')}
            isBusy={formState.isSubmitting}
            onPress={handleSubmit(saveConsent)}
          />
        </View>
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.form}>
        {!isShortScreen && (
          <Illustration source={roleImages[role]} maxHeight={176} />
        )}
        <View style={styles.heading}>
          <TwoColorHeading i18nKey="auth.consent.title" isCentered />
          <AppText variant="bodyLarge" color="textMuted" isCentered>
            {t(`auth.consent.message.${role}`)}
          </AppText>
        </View>
        {role === 'guardian' && (
          <Controller
            control={control}
            name="displayName"
            rules={{ required: t('auth.consent.name.required') }}
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                label={t('auth.consent.name.label')}
                hint={t('auth.consent.name.hint')}
                error={fieldState.error?.message}
                value={field.value}
                autoComplete="name"
                autoCapitalize="words"
                autoCorrect={false}
                onChangeText={field.onChange}
              />
            )}
          />
        )}
        <View>
          <SettingsGroup>
            {DECLARATIONS_BY_ROLE[role].map(name => (
              <DeclarationField
                key={name}
                control={control}
                name={name}
                scrollToField={scrollToField}
              />
            ))}
          </SettingsGroup>
          <DocumentLinks />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  form: { gap: spacing.lg },
  heading: { gap: spacing.xs },
  footer: { gap: spacing.md },
});
