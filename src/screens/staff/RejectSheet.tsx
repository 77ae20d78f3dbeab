import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, type QueryError } from '../../api/errors';
import { rejectReasonValues } from '../../api/schema.generated';
import type { Rejection } from '../../api/staffVerificationsApi';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import RadioRow from '../../components/RadioRow';
import SettingsGroup from '../../components/SettingsGroup';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { limits } from '../../constants/limits.generated';
import { countCodePoints } from '../../utils/text';
import type { SheetStateProps } from './useSheet';

const MAX_NOTE_LENGTH = limits.RejectionRequest.note.maxLength;

type Props = SheetStateProps & {
  name: string;
  isBusy: boolean;
  error?: QueryError;
  onSubmit(rejection: Rejection): void;
};

/** Closing the sheet keeps the reason and the note. */
export default function RejectSheet({
  name,
  isBusy,
  error,
  onSubmit,
  ...sheetProps
}: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<Rejection>({
    defaultValues: { note: '' },
    mode: 'onChange',
  });
  const reason = useController({
    control,
    name: 'reason',
    rules: { required: t('staff.reject.reasonRequired') },
  });
  const note = useController({
    control,
    name: 'note',
    rules: {
      validate: text =>
        countCodePoints(text) <= MAX_NOTE_LENGTH ||
        t('staff.reject.noteTooLong', { limit: MAX_NOTE_LENGTH }),
    },
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('staff.reject.title', { name })}
      message={t('staff.reject.message')}
      footer={
        <>
          {error && <Banner tone="error" message={getErrorMessage(error)} />}
          <FieldError message={reason.fieldState.error?.message} />
          <Button
            label={t('staff.reject.submit')}
            isBusy={isBusy}
            onPress={handleSubmit(onSubmit)}
          />
        </>
      }
    >
      <SettingsGroup title={t('staff.reject.reasonLabel')} role="radiogroup">
        {rejectReasonValues.map(value => (
          <RadioRow
            key={value}
            title={t(`options.rejectReason.${value}`)}
            isSelected={reason.field.value === value}
            onPress={() => reason.field.onChange(value)}
          />
        ))}
      </SettingsGroup>
      <TextField
        ref={note.field.ref}
        label={t('staff.reject.noteLabel')}
        placeholder={t('staff.reject.notePlaceholder')}
        multiline
        maxCodePoints={MAX_NOTE_LENGTH}
        value={note.field.value}
        error={note.fieldState.error?.message}
        onChangeText={note.field.onChange}
      />
    </Sheet>
  );
}
