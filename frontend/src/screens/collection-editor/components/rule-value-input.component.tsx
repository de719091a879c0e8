import { ITEM_KINDS } from '@endleaf/contracts/metadata';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../shared/components/chip/chip.component';
import { useChipStyles } from '../../../shared/components/chip/chip.styles';
import { OptionChips } from '../../../shared/components/chip/option-chips.component';
import { TextField } from '../../../shared/components/text-field/text-field.component';
import { LabelField } from '../../../shared/widgets/label-field/label-field.component';
import { RemovableLabels } from '../../../shared/widgets/label-field/removable-labels.component';
import type { RuleDraft } from '../collection-form';

export interface RuleValueInputProps {
  draft: RuleDraft;
  errorMessage?: string;
  onChange: (draft: RuleDraft) => void;
}

export function RuleValueInput({
  draft,
  errorMessage,
  onChange,
}: RuleValueInputProps): ReactElement {
  const { t } = useTranslation(['collections', 'library']);
  const chipStyles = useChipStyles();
  const { field, values } = draft;
  const isMultiple = draft.op === 'isAnyOf';
  const textProps = {
    value: draft.text,
    errorMessage,
    onChangeText: (text: string) => onChange({ ...draft, text }),
  };
  const addValue = (value: string): void =>
    onChange({ ...draft, values: isMultiple ? [...values, value] : [value], text: '' });
  const removeValue = (value: string): void =>
    onChange({ ...draft, values: values.filter((other) => other !== value) });

  if (field === 'added')
    return <TextField label={t('editor.dayCount')} inputMode="numeric" {...textProps} />;
  if (field === 'unread') {
    return (
      <OptionChips
        label={t('fields.unread')}
        options={[true, false]}
        value={values[0] === 'true'}
        getOptionLabel={(isUnread) => t(isUnread ? 'rules.unread' : 'rules.started')}
        onChange={(isUnread) => addValue(String(isUnread))}
      />
    );
  }
  if (field === 'type') {
    return (
      <View style={chipStyles.group}>
        {ITEM_KINDS.map((kind) => (
          <Chip
            key={kind}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={values.includes(kind)}
            isSelected={values.includes(kind)}
            label={t(`library:kinds.${kind}`)}
            onPress={() => {
              if (!values.includes(kind)) addValue(kind);
              else if (values.length > 1) removeValue(kind);
            }}
          />
        ))}
      </View>
    );
  }
  return (
    <>
      <RemovableLabels labels={values} onRemove={removeValue} />
      <LabelField
        facet={field}
        label={t('editor.value')}
        excludedLabels={values}
        onPick={isMultiple ? addValue : undefined}
        {...textProps}
      />
    </>
  );
}
