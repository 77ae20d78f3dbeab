import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../src/components/Button';
import ButtonRow from '../../src/components/ButtonRow';
import Dialog from '../../src/components/Dialog';
import type { DatePickerProps } from '../../src/services/types';

export default function BrowserDatePicker({
  title,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { t } = useTranslation();
  const [date, setDate] = useState(value ?? '');

  return (
    <Dialog isOpen icon={CalendarDays} title={title} onClose={onCancel}>
      <input
        type="date"
        className="date-input"
        aria-label={title}
        max={maximumDate}
        value={date}
        onChange={event => setDate(event.target.value)}
      />
      <ButtonRow>
        <Button
          label={t('common.cancel')}
          variant="neutral"
          onPress={onCancel}
        />
        <Button
          label={t('common.done')}
          isDisabled={date === '' || date > maximumDate}
          onPress={() => onConfirm(date)}
        />
      </ButtonRow>
    </Dialog>
  );
}
