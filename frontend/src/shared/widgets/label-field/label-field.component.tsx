import type { Facet } from '@endleaf/contracts/collection';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../components/chip/chip.component';
import { TextField, type TextFieldProps } from '../../components/text-field/text-field.component';
import { useListFacetLabelsQuery } from '../../services/library/collections.api';
import { useLabelFieldStyles } from './label-field.styles';

const SUGGESTION_COUNT = 8;

interface LabelFieldProps extends TextFieldProps {
  facet: Facet;
  value: string;
  excludedLabels?: readonly string[];
  onChangeText: (text: string) => void;
  /** Receives a tapped suggestion or the submitted text. Without it, a suggestion replaces the text. */
  onPick?: (label: string) => void;
}

/** A text field that suggests the authors, series, genres or tags that the library has. */
export function LabelField({
  facet,
  excludedLabels = [],
  onPick,
  ...fieldProps
}: LabelFieldProps): ReactElement {
  const styles = useLabelFieldStyles();
  const searchText = fieldProps.value.trim();
  const { data: labels = [] } = useListFacetLabelsQuery({
    facet,
    searchText,
    limit: SUGGESTION_COUNT + excludedLabels.length,
  });
  const suggestions = labels.filter(
    ({ label }) => label !== searchText && !excludedLabels.includes(label),
  );
  return (
    <View>
      <TextField
        autoCorrect={false}
        onSubmitEditing={() => searchText && onPick?.(searchText)}
        {...fieldProps}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.suggestions}
      >
        {suggestions.map(({ key, label }) => (
          <View key={key} style={styles.suggestion}>
            <Chip label={label} onPress={() => (onPick ?? fieldProps.onChangeText)(label)} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
