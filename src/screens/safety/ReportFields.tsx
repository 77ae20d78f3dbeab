import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  reportReasonValues,
  type ReportReason,
} from '../../api/schema.generated';
import FormField from '../../components/FormField';
import RadioRow from '../../components/RadioRow';
import SettingsGroup from '../../components/SettingsGroup';
import TextField from '../../components/TextField';
import { limits } from '../../constants/limits.generated';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { countCodePoints } from '../../utils/text';
import { REPORT_REASON_ICONS } from '../shared/reportReasonIcons';

const MAX_TEXT_LENGTH = limits.SubmitReportRequest.text.maxLength;

export type ReportValues = { reason: ReportReason; text: string };

type Props = { control: Control<ReportValues>; reasonError?: string };

export default function ReportFields({ control, reasonError }: Props) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const reasonLabel = t('safety.report.reasonLabel');
  const reason = useController({
    control,
    name: 'reason',
    rules: { required: t('safety.report.reasonRequired') },
  });
  const text = useController({
    control,
    name: 'text',
    rules: {
      validate: value =>
        countCodePoints(value) <= MAX_TEXT_LENGTH ||
        t('safety.report.noteTooLong', { limit: MAX_TEXT_LENGTH }),
    },
  });

  return (
    <>
      <FormField label={reasonLabel} error={reasonError}>
        <View role="radiogroup" aria-label={reasonLabel}>
          <SettingsGroup>
            {reportReasonValues.map(value => (
              <RadioRow
                key={value}
                icon={isShortScreen ? undefined : REPORT_REASON_ICONS[value]}
                title={t(`options.reportReason.${value}`)}
                description={t(`safety.report.reasonDescriptions.${value}`)}
                isSelected={reason.field.value === value}
                onPress={() => reason.field.onChange(value)}
              />
            ))}
          </SettingsGroup>
        </View>
      </FormField>
      <TextField
        ref={text.field.ref}
        label={t('safety.report.noteLabel')}
        placeholder={t('safety.report.notePlaceholder')}
        multiline
        maxCodePoints={MAX_TEXT_LENGTH}
        value={text.field.value}
        error={text.fieldState.error?.message}
        onChangeText={text.field.onChange}
      />
    </>
  );
}
