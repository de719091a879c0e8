import { ITEM_KINDS, type MetadataField } from '@endleaf/contracts/metadata';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import { OptionChips } from '../../../shared/components/chip/option-chips.component';
import { FormTextField } from '../../../shared/components/text-field/form-text-field.component';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_LABEL_LENGTH,
} from '../../../shared/domain/metadata/clean-text';
import { LabelField } from '../../../shared/widgets/label-field/label-field.component';
import { RemovableLabels } from '../../../shared/widgets/label-field/removable-labels.component';
import type { ItemFormControl } from '../item-editor.hooks';
import { useItemEditorStyles } from '../item-editor.styles';
import { appendLabel } from '../item-form';

const FACETS_BY_FIELD = { authors: 'author', genres: 'genre', tags: 'tag' } as const;

interface ItemFieldsProps {
  control: ItemFormControl;
  focusedField?: MetadataField;
}

function LabelListField({
  control,
  focusedField,
  name,
}: ItemFieldsProps & { name: keyof typeof FACETS_BY_FIELD }): ReactElement {
  const { t } = useTranslation('itemDetails');
  const { value, onChange } = useController({ control, name }).field;
  const { labels, draft } = value;
  const addLabel = (text: string): void =>
    onChange({ labels: appendLabel(labels, text), draft: '' });
  const placeholder = t(`editor.placeholders.${name}`);
  return (
    <View>
      <AppText variant="label" color="textSecondary">
        {t(`fields.${name}`)}
      </AppText>
      <RemovableLabels
        labels={labels}
        onRemove={(removed) =>
          onChange({ labels: labels.filter((label) => label !== removed), draft })
        }
      />
      <LabelField
        facet={FACETS_BY_FIELD[name]}
        label=""
        aria-label={t(`fields.${name}`)}
        placeholder={placeholder}
        value={draft}
        excludedLabels={labels}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus={focusedField === name}
        autoCapitalize={name === 'tags' ? 'none' : 'words'}
        submitBehavior="submit"
        trailing={
          draft.trim() !== '' && (
            <ToolbarButton
              icon={Plus}
              color="accent"
              label={placeholder}
              onPress={() => addLabel(draft)}
            />
          )
        }
        onChangeText={(text) => onChange({ labels, draft: text })}
        onPick={addLabel}
      />
    </View>
  );
}

export function ItemFields(props: ItemFieldsProps): ReactElement {
  const { control, focusedField } = props;
  const { t } = useTranslation(['itemDetails', 'library']);
  const styles = useItemEditorStyles();
  const series = useController({ control, name: 'series' }).field;
  const kind = useController({ control, name: 'kind' }).field;
  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="title"
        label={t('fields.title')}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus={focusedField === 'title'}
      />
      <LabelListField {...props} name="authors" />
      <LabelField
        facet="series"
        label={t('fields.series')}
        value={series.value}
        maxLength={MAX_LABEL_LENGTH}
        autoFocus={focusedField === 'series'}
        autoCapitalize="words"
        onChangeText={series.onChange}
      />
      <FormTextField
        control={control}
        name="seriesIndex"
        label={t('fields.seriesIndex')}
        inputMode="decimal"
        autoFocus={focusedField === 'seriesIndex'}
      />
      <LabelListField {...props} name="genres" />
      <LabelListField {...props} name="tags" />
      <View>
        <AppText variant="label" color="textSecondary">
          {t('fields.kind')}
        </AppText>
        <OptionChips
          label={t('fields.kind')}
          options={ITEM_KINDS}
          value={kind.value}
          getOptionLabel={(option) => t(`library:kinds.${option}`)}
          onChange={kind.onChange}
        />
      </View>
      <FormTextField
        control={control}
        name="description"
        label={t('fields.description')}
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
        autoFocus={focusedField === 'description'}
      />
    </View>
  );
}
