import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  beardValues,
  hijabValues,
  maritalHistoryValues,
  prayerValues,
  sectValues,
} from '../../../api/schema.generated';
import RadioGroup from '../../../components/RadioGroup';
import Select from '../../../components/Select';
import {
  getMaritalHistoryLabel,
  getSectLabel,
} from '../../../utils/optionLabels';
import type { ProfileFormValues } from '../profileForm';
import FieldRow from './FieldRow';
import ProfileField from './ProfileField';
import ValueTagPicker from './ValueTagPicker';

export default function FaithFields() {
  const { t } = useTranslation();
  const gender =
    useFormContext<ProfileFormValues>().getValues('gender') ?? undefined;
  const sectOptions = sectValues.map(value => ({
    value,
    label: getSectLabel(value, gender),
  }));
  const maritalHistoryOptions = maritalHistoryValues.map(value => ({
    value,
    label: getMaritalHistoryLabel(value, gender),
  }));
  const prayerOptions = prayerValues.map(value => ({
    value,
    label: t(`options.prayer.${value}`),
  }));
  const hijabOptions = hijabValues.map(value => ({
    value,
    label: t(`options.hijab.${value}`),
  }));
  const beardOptions = beardValues.map(value => ({
    value,
    label: t(`options.beard.${value}`),
  }));

  return (
    <>
      <FieldRow minFieldWidth={150}>
        <ProfileField name="sect">
          {inputProps => <Select {...inputProps} options={sectOptions} />}
        </ProfileField>
        <ProfileField name="maritalHistory">
          {inputProps => (
            <Select {...inputProps} options={maritalHistoryOptions} />
          )}
        </ProfileField>
      </FieldRow>
      <ProfileField name="prayer">
        {inputProps => <RadioGroup {...inputProps} options={prayerOptions} />}
      </ProfileField>
      {gender === 'female' && (
        <ProfileField name="hijab">
          {inputProps => <Select {...inputProps} options={hijabOptions} />}
        </ProfileField>
      )}
      {gender === 'male' && (
        <ProfileField name="beard">
          {inputProps => <Select {...inputProps} options={beardOptions} />}
        </ProfileField>
      )}
      <ProfileField name="values">
        {({ value, ...inputProps }) => (
          <ValueTagPicker {...inputProps} selectedTags={value ?? []} />
        )}
      </ProfileField>
    </>
  );
}
