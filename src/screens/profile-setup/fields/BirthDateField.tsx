import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SelectField from '../../../components/SelectField';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useServices } from '../../../services/ServicesContext';
import { calculateAge, toCalendarDate } from '../../../utils/dates';
import type { ProfileFormValues } from '../profileForm';
import ProfileField from './ProfileField';

export default function BirthDateField() {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate } = useDateFormat();
  const { setValue } = useFormContext<ProfileFormValues>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(dob: string) {
    setIsPickerOpen(false);
    // An underage member is told at once, before they fill in the remaining fields.
    setValue('dob', dob, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <ProfileField name="dob">
      {({ label, error, value }) => (
        <>
          <SelectField
            label={label}
            error={error}
            hint={
              value
                ? t('profileSetup.hints.age', { count: calculateAge(value) })
                : t('profileSetup.hints.dob')
            }
            icon={CalendarDays}
            valueLabel={value ? formatDate(value) : undefined}
            onPress={() => setIsPickerOpen(true)}
          />
          {isPickerOpen && (
            <DatePicker
              title={label}
              value={value ?? null}
              maximumDate={toCalendarDate(new Date())}
              onConfirm={confirmDate}
              onCancel={() => setIsPickerOpen(false)}
            />
          )}
        </>
      )}
    </ProfileField>
  );
}
