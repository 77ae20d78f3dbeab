import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../utils/dates';
import type { DatePickerProps } from '../types';
import { toPickerDate } from './pickerDate';

// Without a minimumDate, the library moves every earlier selection to 1 January 1970.
const MINIMUM_DATE = '1900-01-01';

/** Uses the imperative API: the library's component resets the selection when a callback changes. */
export default function AndroidDatePicker({
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { t } = useTranslation();
  const confirmDate = useEffectEvent((date: Date) =>
    onConfirm(toCalendarDate(date)),
  );
  const cancelSelection = useEffectEvent(() => onCancel());

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerDate(value ?? maximumDate),
      minimumDate: toPickerDate(MINIMUM_DATE),
      maximumDate: toPickerDate(maximumDate),
      startOnYearSelection: value === null,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
