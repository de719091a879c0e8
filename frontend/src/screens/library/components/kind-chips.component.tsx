import { ITEM_KINDS } from '@endleaf/contracts/metadata';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { OptionChips } from '../../../shared/components/chip/option-chips.component';
import type { LibraryFilters } from '../library.hooks';
import { useLibraryStyles } from '../library.styles';

const KIND_OPTIONS = ['all', ...ITEM_KINDS] as const;

interface KindChipsProps extends Pick<LibraryFilters, 'kind'> {
  onChange: (changes: Pick<LibraryFilters, 'kind'>) => void;
}

export const KindChips = memo(function KindChips({ kind, onChange }: KindChipsProps): ReactElement {
  const { t } = useTranslation('library');
  const styles = useLibraryStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      <OptionChips
        label={t('kind')}
        options={KIND_OPTIONS}
        value={kind}
        getOptionLabel={(option) => t(`kindFilters.${option}`)}
        onChange={(option) => onChange({ kind: option })}
      />
    </ScrollView>
  );
});
