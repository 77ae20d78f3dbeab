import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Screen from '../../components/Screen';
import type { ProfileStep } from '../../constants/profileSteps';
import { spacing } from '../../constants/theme';
import { useScrollToField } from '../../hooks/useScrollToField';
import AboutFields from './fields/AboutFields';
import BasicsFields from './fields/BasicsFields';
import CareerFields from './fields/CareerFields';
import FaithFields from './fields/FaithFields';
import { ScrollToFieldContext } from './fields/ProfileField';
import type { ProfileForm } from './profileForm';
import StepHeading from './StepHeading';
import { stepIcons } from './stepIcons';

const fieldsByStep = {
  basics: BasicsFields,
  faith: FaithFields,
  career: CareerFields,
  about: AboutFields,
};

type Props = {
  form: ProfileForm;
  step: ProfileStep;
  header: ReactNode;
  submitButton: ReactNode;
};

export default function StepForm({ form, step, header, submitButton }: Props) {
  const { t } = useTranslation();
  const { scrollRef, contentRef, scrollToField } = useScrollToField();
  const Fields = fieldsByStep[step];
  const formError = form.formState.errors.root?.message;

  return (
    <Screen
      isScrollable
      gutter="wide"
      scrollRef={scrollRef}
      header={header}
      footer={
        <View style={styles.footer}>
          {formError ? <Banner tone="error" message={formError} /> : null}
          {submitButton}
        </View>
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <StepHeading
          icon={stepIcons[step]}
          headingKey={`profileSetup.steps.${step}.heading`}
          subtitle={t(`profileSetup.steps.${step}.subtitle`)}
        />
        <FormProvider {...form}>
          <ScrollToFieldContext value={scrollToField}>
            <Fields />
          </ScrollToFieldContext>
        </FormProvider>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.md },
});
