import { READ_STATUSES } from '@endleaf/contracts/reading';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionChips } from '../../../shared/components/chip/option-chips.component';
import { SwitchRow } from '../../../shared/components/list-row/switch-row.component';
import { BottomSheet } from '../../../shared/components/modal/bottom-sheet.component';
import { SettingRow } from '../../../shared/components/setting-row/setting-row.component';
import { usePreferences } from '../../../shared/context/preferences.hooks';
import { LIBRARY_SORTS } from '../../../shared/domain/library/library-query';
import { libraryPreferences } from '../../../shared/services/library/library.preferences';
import type { LibraryFilters } from '../library.hooks';

const STATUS_OPTIONS = ['all', ...READ_STATUSES] as const;

interface ViewOptionsSheetProps extends Pick<LibraryFilters, 'readStatus'> {
  isVisible: boolean;
  onChange: (changes: Pick<LibraryFilters, 'readStatus'>) => void;
  onClose: () => void;
}

export const ViewOptionsSheet = memo(function ViewOptionsSheet({
  isVisible,
  readStatus,
  onChange,
  onClose,
}: ViewOptionsSheetProps): ReactElement {
  const { t } = useTranslation('library');
  const { values, changeValues } = usePreferences(libraryPreferences);
  return (
    <BottomSheet isVisible={isVisible} title={t('viewOptions')} onClose={onClose}>
      <SettingRow label={t('sort')}>
        <OptionChips
          label={t('sort')}
          options={LIBRARY_SORTS}
          value={values.sort}
          getOptionLabel={(sort) => t(`sorts.${sort}`)}
          onChange={(sort) => changeValues({ sort })}
        />
      </SettingRow>
      <SettingRow label={t('readStatus')}>
        <OptionChips
          label={t('readStatus')}
          options={STATUS_OPTIONS}
          value={readStatus}
          getOptionLabel={(option) => t(`readStatuses.${option}`)}
          onChange={(option) => onChange({ readStatus: option })}
        />
      </SettingRow>
      <SwitchRow
        label={t('groupBySeries')}
        description={t('groupBySeriesHint')}
        value={values.isGroupedBySeries}
        onValueChange={(isGroupedBySeries) => changeValues({ isGroupedBySeries })}
      />
    </BottomSheet>
  );
});
