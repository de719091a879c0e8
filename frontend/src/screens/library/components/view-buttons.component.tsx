import CircleCheck from 'lucide-react-native/icons/circle-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LayoutList from 'lucide-react-native/icons/layout-list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import { usePreferences } from '../../../shared/context/preferences.hooks';
import { libraryPreferences } from '../../../shared/services/library/library.preferences';

interface ViewButtonsProps {
  isFiltered: boolean;
  onShowOptions: () => void;
  /** Absent in selection mode. */
  onSelect?: () => void;
}

export const ViewButtons = memo(function ViewButtons({
  isFiltered,
  onShowOptions,
  onSelect,
}: ViewButtonsProps): ReactElement {
  const { t } = useTranslation('library');
  const { values, changeValues } = usePreferences(libraryPreferences);
  const otherLayout = values.layout === 'grid' ? 'list' : 'grid';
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
        onPress={onShowOptions}
      />
    </>
  );
});
