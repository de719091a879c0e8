import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './chip.component';
import { useChipStyles } from './chip.styles';

export interface OptionChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** A single choice from a few options. */
export function OptionChips<Value extends string | number | boolean>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: OptionChipsProps<Value>): ReactElement {
  const styles = useChipStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          aria-checked={option === value}
          isSelected={option === value}
          label={getOptionLabel(option)}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
