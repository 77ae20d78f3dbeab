import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  type ReactNode,
} from 'react';
import { useController, type PathValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScrollToField } from '../../../hooks/useScrollToField';
import { useOwnerWording } from '../../profile/useOwnerWording';
import type { ProfileFieldName, ProfileFormValues } from '../profileForm';

export const ScrollToFieldContext = createContext<ScrollToField | null>(null);

type InputProps<Value> = {
  label: string;
  error?: string;
  value: Value;
  onChange(value: Value): void;
};

type Props<Name extends ProfileFieldName> = {
  name: Name;
  children(
    inputProps: InputProps<PathValue<ProfileFormValues, Name>>,
  ): ReactNode;
};

/** Connects an input to the form field `name`. */
export default function ProfileField<Name extends ProfileFieldName>({
  name,
  children,
}: Props<Name>) {
  const { t } = useTranslation();
  const wording = useOwnerWording();
  const { field, fieldState } = useController<ProfileFormValues, Name>({
    name,
  });
  const scrollToField = use(ScrollToFieldContext);
  const viewRef = useRef<View>(null);
  const labelKey: `profileSetup.labels.${ProfileFieldName}` = `profileSetup.labels.${name}`;

  // react-hook-form calls focus() on the first invalid field.
  useImperativeHandle(field.ref, () => ({
    focus: () => scrollToField?.(viewRef.current),
  }));

  return (
    <View ref={viewRef} collapsable={false}>
      {children({
        label: t(labelKey, wording),
        error: fieldState.error?.message,
        value: field.value,
        onChange: field.onChange,
      })}
    </View>
  );
}
