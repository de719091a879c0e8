import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { SectionLabel } from '../../../shared/components/list-row/section-label.component';
import { useGetLibraryPageQuery } from '../../../shared/services/library/library.api';
import { EntryCover } from '../../../shared/widgets/item-list/entry-cover.component';
import { useCollectionEditorStyles } from '../collection-editor.styles';
import { type CollectionFormValues, listFormRules } from '../collection-form';

const PREVIEW_RANGE = { offset: 0, limit: 12 };
const COVER_WIDTH = 76;

/** The items that match the form's complete rules. */
export function RulePreview({
  control,
}: {
  control: Control<CollectionFormValues>;
}): ReactElement | null {
  const { t } = useTranslation('collections');
  const styles = useCollectionEditorStyles();
  const rules = listFormRules({ rules: useWatch({ control, name: 'rules' }) });
  const { data: page } = useGetLibraryPageQuery(
    { filter: { rules }, sort: 'series', ...PREVIEW_RANGE },
    { skip: rules.length === 0 },
  );
  if (!page || rules.length === 0) return null;
  return (
    <>
      <View>
        <SectionLabel text={t('editor.preview')} />
        <AppText aria-live="polite">{t('editor.matchCount', { count: page.itemCount })}</AppText>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.previewCovers}
      >
        {page.entries.map((entry) => (
          <View key={entry.id} accessible role="img" aria-label={entry.title}>
            <EntryCover entry={entry} width={COVER_WIDTH} />
          </View>
        ))}
      </ScrollView>
    </>
  );
}
