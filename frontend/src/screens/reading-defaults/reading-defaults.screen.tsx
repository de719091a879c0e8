import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionChips } from '../../shared/components/chip/option-chips.component';
import { SectionLabel } from '../../shared/components/list-row/section-label.component';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import { BookAppearanceFields } from '../../shared/widgets/book-appearance/book-appearance-fields.component';
import { ComicAppearanceFields } from '../../shared/widgets/comic-appearance/comic-appearance-fields.component';
import { DisplaySettingsRows } from '../../shared/widgets/display-settings/display-settings-rows.component';
import { PdfAppearanceFields } from '../../shared/widgets/pdf-appearance/pdf-appearance-fields.component';

const FORMATS = ['book', 'pdf', 'comic'] as const;
const FIELDS_BY_FORMAT = {
  book: BookAppearanceFields,
  pdf: PdfAppearanceFields,
  comic: ComicAppearanceFields,
};

export function ReadingDefaultsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const [format, setFormat] = useState<(typeof FORMATS)[number]>('book');
  const Fields = FIELDS_BY_FORMAT[format];
  return (
    <ScreenLayout title={t('readingDefaults')} onBack={navigation.goBack} isScrollable>
      <OptionChips
        label={t('readingFormat')}
        options={FORMATS}
        value={format}
        getOptionLabel={(name) => t(`readingFormats.${name}`)}
        onChange={setFormat}
      />
      <SectionLabel text={t(`readingFormats.${format}`)} />
      <Fields />
      <SectionLabel text={t('allFormats')} />
      <DisplaySettingsRows />
    </ScreenLayout>
  );
}
