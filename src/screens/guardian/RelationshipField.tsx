import { useImperativeHandle, useRef } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  guardianRelationshipValues,
  type RedeemInviteRequest,
} from '../../api/schema.generated';
import Select from '../../components/Select';
import type { ScrollToField } from '../../hooks/useScrollToField';

type Props = {
  control: Control<RedeemInviteRequest>;
  scrollToField: ScrollToField;
};

export default function RelationshipField({ control, scrollToField }: Props) {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const { field, fieldState } = useController({
    control,
    name: 'relationship',
    rules: { required: t('guardian.redeem.relationshipRequired') },
  });

  // react-hook-form calls focus() on the first invalid field.
  useImperativeHandle(field.ref, () => ({
    focus: () => scrollToField(viewRef.current),
  }));

  return (
    <View ref={viewRef} collapsable={false}>
      <Select
        label={t('guardian.redeem.relationshipLabel')}
        placeholder={t('guardian.redeem.relationshipPlaceholder')}
        options={guardianRelationshipValues.map(value => ({
          value,
          label: t(`options.guardianRelationship.${value}`),
        }))}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </View>
  );
}
