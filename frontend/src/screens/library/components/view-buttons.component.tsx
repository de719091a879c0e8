import { READ_STATUSES } from '@endleaf/contracts/reading';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LayoutList from 'lucide-react-native/icons/layout-list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import { OptionChips } from '../../../shared/components/chip/option-chips.component';
import { SwitchRow } from '../../../shared/components/list-row/switch-row.component';
import { BottomSheet } from '../../../shared/components/modal/bottom-sheet.component';
import { SettingRow } from '../../../shared/components/setting-row/setting-row.component';
import { usePreferences } from '../../../shared/context/preferences.hooks';
import { LIBRARY_SORTS } from '../../../shared/domain/library/library-query';
import { libraryPreferences } from '../../../shared/services/library/library.preferences';
import type { LibraryFilters } from '../library.hooks';

const STATUS_OPTIONS = ['all', ...READ_STATUSES] as const;

interface ViewButtonsProps extends Pick<LibraryFilters, 'readStatus'> {
  onChange: (changes: Pick<LibraryFilters, 'readStatus'>) => void;
  /** Absent in selection mode. */
  onSelect?: () => void;
}

export const ViewButtons = memo(function ViewButtons({
  readStatus,
  onChange,
  onSelect,
}: ViewButtonsProps): ReactElement {
  const { t } = useTranslation('library');
  const { values, changeValues } = usePreferences(libraryPreferences);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const otherLayout = values.layout === 'grid' ? 'list' : 'grid';
  const isFiltered = readStatus !== 'all';
  return (
    <>
      {onSelect && (
        <ToolbarButton
          icon={CircleCheck}
          label={t('selection.start')}
          color="textSecondary"

          onPress={onSelect}
        />
      )}
      <ToolbarButton
        icon={otherLayout === 'grid' ? LayoutGrid : LayoutList}
        label={t(`showAs.${otherLayout}`)}
        color="textSecondary"
        onPress={() => changeValues({ layout: otherLayout })}
      />
      <ToolbarButton
        icon={SlidersHorizontal}
        label={t('viewOptions')}
        color={isFiltered ? 'accent' : 'textSecondary'}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('viewOptions')}
        onClose={() => setIsSheetOpen(false)}
      >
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
    </>
  );
});
