import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/chip/chip.component';
import { useChipStyles } from '../../components/chip/chip.styles';

export function RemovableLabels({
  labels,
  onRemove,
}: {
  labels: readonly string[];
  onRemove: (label: string) => void;
}): ReactElement | null {
  const { t } = useTranslation('library');
  const styles = useChipStyles();
  if (labels.length === 0) return null;
  return (
    <View style={styles.group}>
      {[...new Set(labels)].map((label) => (
        <Chip
          key={label}
          isSelected
          label={label}
          aria-label={t('bulk.removeLabel', { label })}
          trailingIcon={X}
          onPress={() => onRemove(label)}
        />
      ))}
    </View>
  );
}
