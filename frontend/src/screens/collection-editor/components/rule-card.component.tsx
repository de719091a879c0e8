import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import { OptionChips } from '../../../shared/components/chip/option-chips.component';
import { useCollectionEditorStyles } from '../collection-editor.styles';
import { changeOperator, OPERATORS_BY_FIELD } from '../collection-form';
import { RuleValueInput, type RuleValueInputProps } from './rule-value-input.component';

export function RuleCard({
  onRemove,
  ...inputProps
}: RuleValueInputProps & { onRemove: () => void }): ReactElement {
  const { t } = useTranslation('collections');
  const styles = useCollectionEditorStyles();
  const { draft, onChange } = inputProps;
  const field = t(`fields.${draft.field}`);
  const operators = OPERATORS_BY_FIELD[draft.field];
  return (
    <View role="group" aria-label={t('editor.ruleName', { field })} style={styles.rule}>
      <View style={styles.ruleHeader}>
        <AppText variant="heading">{field}</AppText>
        <ToolbarButton
          icon={X}
          label={t('editor.removeRule')}
          color="textSecondary"
          onPress={onRemove}
        />
      </View>
      {operators.length > 1 && (
        <OptionChips
          label={t('editor.operator')}
          options={operators}
          value={draft.op}
          getOptionLabel={(op) => t(`operators.${op}`)}
          onChange={(op) => onChange(changeOperator(draft, op))}
        />
      )}
      <RuleValueInput {...inputProps} />
    </View>
  );
}
