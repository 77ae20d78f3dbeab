import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { colors } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { toCalendarDate } from '../../utils/dates';
import type { DatePickerProps } from '../types';
import { toPickerDate } from './pickerDate';

type Status = 'open' | 'confirmed' | 'cancelled';

export default function IosDatePicker({
  title,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedDate, setSelectedDate] = useState(value);
  const [status, setStatus] = useState<Status>('open');

  // Both callbacks unmount the picker, so they run after the closing animation.
  function reportResult() {
    if (status === 'confirmed' && selectedDate !== null) {
      onConfirm(selectedDate);
    } else {
      onCancel();
    }
  }

  return (
    <Sheet
      isOpen={status === 'open'}
      onClose={() => setStatus(status === 'open' ? 'cancelled' : status)}
      onClosed={reportResult}
      title={title}
      isScrollable={false}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={selectedDate === null}
          onPress={() => setStatus('confirmed')}
        />
      }
    >
      <DateTimePicker
        accessibilityLabel={title}
        mode="date"
        display="spinner"
        locale={language}
        textColor={colors.textPrimary}
        value={toPickerDate(selectedDate ?? maximumDate)}
        maximumDate={toPickerDate(maximumDate)}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
