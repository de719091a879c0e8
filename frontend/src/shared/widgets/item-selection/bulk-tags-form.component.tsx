import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button/button.component';
import { changeItemTags } from '../../database/repositories/item-edit.repository';
import { useListItemTagsQuery } from '../../services/library/collections.api';
import { LabelField } from '../label-field/label-field.component';
import { useLabelFieldStyles } from '../label-field/label-field.styles';
import { RemovableLabels } from '../label-field/removable-labels.component';
import type { ItemOperation } from './bulk-write.hooks';

interface BulkTagsFormProps {
  itemIds: readonly string[];
  onSubmit: (operation: ItemOperation) => void;
}

export function BulkTagsForm({ itemIds, onSubmit }: BulkTagsFormProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const styles = useLabelFieldStyles();
  const { data: storedTags = [] } = useListItemTagsQuery({ itemIds });
  const [text, setText] = useState('');
  const [addedTags, setAddedTags] = useState<string[]>([]);
  const [removedTags, setRemovedTags] = useState<string[]>([]);
  const keptTags = storedTags.filter((tag) => !removedTags.includes(tag));
  const submittedTags = [...addedTags, text.trim()].filter(Boolean);
  return (
    <View style={styles.form}>
      <RemovableLabels
        labels={[...keptTags, ...addedTags]}
        onRemove={(tag) => {
          setAddedTags(addedTags.filter((addedTag) => addedTag !== tag));
          setRemovedTags([...removedTags, tag]);
        }}
      />
      <LabelField
        facet="tag"
        label={t('bulk.newTag')}
        value={text}
        excludedLabels={addedTags}
        onChangeText={setText}
        onPick={(tag) => {
          setAddedTags([...addedTags, tag]);
          setText('');
        }}
      />
      <Button
        label={t('common:save')}
        disabled={submittedTags.length + removedTags.length === 0}
        onPress={() =>
          onSubmit((context, { itemId }) =>
            changeItemTags(context, { itemId, addedTags: submittedTags, removedTags }),
          )
        }
      />
    </View>
  );
}
