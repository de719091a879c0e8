import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';
import { type Control, Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Chip } from '../../../shared/components/chip/chip.component';
import { useChipStyles } from '../../../shared/components/chip/chip.styles';
import { SectionLabel } from '../../../shared/components/list-row/section-label.component';
import { useCollectionEditorStyles } from '../collection-editor.styles';
import { type CollectionFormValues, createRuleDraft, RULE_FIELDS } from '../collection-form';
import { RuleCard } from './rule-card.component';

export function RuleList({
  control,
  emptyErrorMessage,
}: {
  control: Control<CollectionFormValues>;
  emptyErrorMessage?: string;
}): ReactElement {
  const { t } = useTranslation('collections');
  const styles = useCollectionEditorStyles();
  const chipStyles = useChipStyles();
  const { fields, append, remove } = useFieldArray({ control, name: 'rules' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          {index > 0 && (
            <AppText variant="captionBold" color="textSecondary" style={styles.conjunction}>
              {t('editor.and')}
            </AppText>
          )}
          <Controller
            control={control}
            name={`rules.${index}.draft`}
            render={({ field, fieldState }) => (
              <RuleCard
                draft={field.value}
                errorMessage={fieldState.error?.message}
                onChange={field.onChange}
                onRemove={() => remove(index)}
              />
            )}
          />
        </Fragment>
      ))}
      <View>
        <SectionLabel text={t('editor.addRule')} />
        <View style={chipStyles.group}>
          {RULE_FIELDS.map((field) => (
            <Chip
              key={field}
              label={t(`fields.${field}`)}
              aria-label={t('editor.addNamedRule', { field: t(`fields.${field}`) })}
              trailingIcon={Plus}
              onPress={() => append({ draft: createRuleDraft(field) }, { shouldFocus: false })}
            />
          ))}
        </View>
        {fields.length === 0 && emptyErrorMessage !== undefined && (
          <AppText role="alert" variant="caption" color="danger">
            {emptyErrorMessage}
          </AppText>
        )}
      </View>
    </>
  );
}
