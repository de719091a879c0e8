import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button/button.component';
import { SwitchRow } from '../../components/list-row/switch-row.component';
import { editItemValues } from '../../database/repositories/item-edit.repository';
import { LabelField } from '../label-field/label-field.component';
import { useLabelFieldStyles } from '../label-field/label-field.styles';
import type { ItemOperation } from './bulk-write.hooks';

export function BulkSeriesForm({
  onSubmit,
}: {
  onSubmit: (operation: ItemOperation) => void;
}): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const styles = useLabelFieldStyles();
  const [text, setText] = useState('');
  const [isNumbered, setIsNumbered] = useState(false);
  const series = text.trim();
  const setSeries: ItemOperation = (context, { itemId, index }) =>
    editItemValues(context, {
      itemId,
      values: isNumbered ? { series, seriesIndex: index + 1 } : { series },
    });
  const clearSeries: ItemOperation = (context, { itemId }) =>
    editItemValues(context, { itemId, values: { series: null, seriesIndex: null } });
  return (
    <View style={styles.form}>
      <LabelField facet="series" label={t('bulk.series')} value={text} onChangeText={setText} />
      <SwitchRow
        label={t('bulk.numberItems')}
        description={t('bulk.numberItemsHint')}
        value={isNumbered}
        onValueChange={setIsNumbered}
      />
      <Button
        label={t('common:save')}
        disabled={series === ''}
        onPress={() => onSubmit(setSeries)}
      />
      <Button variant="text" label={t('bulk.clearSeries')} onPress={() => onSubmit(clearSeries)} />
    </View>
  );
}
