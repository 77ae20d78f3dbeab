import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/TextField';
import ProfileField from './ProfileField';

type Props = Omit<ComponentProps<typeof TextField>, 'label' | 'value'> & {
  name:
    | 'displayName'
    | 'city'
    | 'education'
    | 'occupation'
    | 'about'
    | 'prefAgeMin'
    | 'prefAgeMax';
};

export default function ProfileTextField({ name, ...textFieldProps }: Props) {
  const { t } = useTranslation();

  return (
    <ProfileField name={name}>
      {({ value, onChange, ...fieldProps }) => (
        <TextField
          {...fieldProps}
          {...textFieldProps}
          placeholder={t(`profileSetup.placeholders.${name}`)}
          value={value ?? ''}
          onChangeText={onChange}
        />
      )}
    </ProfileField>
  );
}
