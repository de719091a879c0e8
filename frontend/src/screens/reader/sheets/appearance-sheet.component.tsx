import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../shared/components/list-row/switch-row.component';
import { BottomSheet } from '../../../shared/components/modal/bottom-sheet.component';
import { usePreferences } from '../../../shared/context/preferences.hooks';
import { DisplaySettingsRows } from '../../../shared/widgets/display-settings/display-settings-rows.component';
import type { ReadingMode } from '../modes/reading-mode';
import { isComicPdf } from '../modes/select-mode';
import { readerPreferences } from '../reader.preferences';
import type { ReaderSheetProps } from './sheet.types';

export function AppearanceSheet({
  session: { item },
  SettingsPanel,
  isVisible,
  onClose,
}: ReaderSheetProps & Pick<ReadingMode, 'SettingsPanel'>): ReactElement {
  const { t } = useTranslation('reader');
  const { values, changeValues } = usePreferences(readerPreferences, item.id);
  return (
    <BottomSheet
      title={t('appearance.title')}
      isVisible={isVisible}
      isBackdropTransparent
      onClose={onClose}
    >
      {isComicPdf(item) && (
        <SwitchRow
          label={t('appearance.readAsComic')}
          description={t('appearance.readAsComicDescription')}
          value={values.readsPdfAsComic}
          onValueChange={(readsPdfAsComic) => changeValues({ readsPdfAsComic })}
        />
      )}
      <SettingsPanel item={item} />
      <DisplaySettingsRows />
    </BottomSheet>
  );
}
