import type { ComponentProps } from 'react';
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
  return (
    <ProfileField name={name}>
      {({ value, onChange, ...fieldProps }) => (
        <TextField
          {...fieldProps}
          {...textFieldProps}
          value={value ?? ''}
          onChangeText={onChange}
        />
      )}
    </ProfileField>
  );
}
