import { useImperativeHandle, useRef } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Checkbox from '../../components/Checkbox';
import { spacing } from '../../constants/theme';
import type { ScrollToField } from '../../hooks/useScrollToField';
import type { ConsentValues, Declaration } from './consentForm';

type Props = {
  control: Control<ConsentValues>;
  name: Declaration;
  scrollToField: ScrollToField;
};

export default function DeclarationField({
  control,
  name,
  scrollToField,
}: Props) {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: t('auth.consent.required') },
  });

  // react-hook-form calls focus() on the first invalid field.
  useImperativeHandle(field.ref, () => ({
    focus: () => scrollToField(viewRef.current),
  }));

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <Checkbox
        label={t(`auth.consent.declarations.${name}.label`)}
        description={t(`auth.consent.declarations.${name}.description`)}
        error={fieldState.error?.message}
        isChecked={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
