import { zodResolver } from '@hookform/resolvers/zod';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../shared/components/button/button.component';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import { BottomSheet } from '../../../shared/components/modal/bottom-sheet.component';
import { useDatabaseWrite } from '../../../shared/context/database-write.hooks';
import { useAppDispatch } from '../../../shared/context/store.hooks';
import {
  renameFacet,
  setFacetHidden,
} from '../../../shared/database/repositories/facet-override.repository';
import { AUTOMATIC_FACETS, type FacetCollection } from '../../../shared/domain/library/collection';
import { createFacetKey } from '../../../shared/domain/metadata/facet-keys';
import { useGetFacetLabelQuery } from '../../../shared/services/library/collections.api';
import { noticeShown } from '../../../shared/services/notices/notices.slice';
import { nameFieldSchema } from '../../../shared/widgets/add-to-collection/collection-name.schema';
import { LabelField } from '../../../shared/widgets/label-field/label-field.component';

const resolver = zodResolver(z.object({ label: nameFieldSchema }));

/** Renames, merges, hides and shows an author, series, genre or tag. */
export function FacetActions({
  collection: { source: facet, key, name, isHidden },
}: {
  collection: FacetCollection;
}): ReactElement {
  const { t } = useTranslation('collections');
  const dispatch = useAppDispatch();
  const writeDatabase = useDatabaseWrite();
  const [isRenaming, setIsRenaming] = useState(false);
  const { control, handleSubmit } = useForm({ resolver, values: { label: name } });
  const { field, fieldState } = useController({ control, name: 'label' });
  const targetKey = createFacetKey({ facet, label: field.value });
  const { currentData: mergeTarget } = useGetFacetLabelQuery(
    { facet, key: targetKey },
    { skip: !isRenaming || targetKey === createFacetKey({ facet, label: name }) },
  );

  const submitName = handleSubmit(async (values) => {
    // A merge keeps the target's spelling.
    const label = mergeTarget ?? values.label;
    if (
      label === name ||
      (await writeDatabase((context) => renameFacet(context, { facet, key, label })))
    )
      setIsRenaming(false);
  });

  async function toggleVisibility(): Promise<void> {
    const isCommitted = await writeDatabase((context) =>
      setFacetHidden(context, { facet, key, isHidden: !isHidden }),
    );
    if (isCommitted)
      dispatch(noticeShown({ message: t(isHidden ? 'shownNotice' : 'hiddenNotice', { name }) }));
  }

  return (
    <>
      {AUTOMATIC_FACETS.some((automaticFacet) => automaticFacet === facet) && (
        <ToolbarButton
          icon={isHidden ? Eye : EyeOff}
          label={t(isHidden ? 'unhide' : 'hide')}
          onPress={toggleVisibility}
        />
      )}
      <ToolbarButton icon={Pencil} label={t('rename.title')} onPress={() => setIsRenaming(true)} />
      <BottomSheet
        isVisible={isRenaming}
        title={t('rename.title')}
        onClose={() => setIsRenaming(false)}
        footer={
          <Button
            label={mergeTarget ? t('rename.merge', { name: mergeTarget }) : t('rename.confirm')}
            onPress={() => submitName()}
          />
        }
      >
        <LabelField
          facet={facet}
          label={t('editor.name')}
          hint={t('rename.hint')}
          errorMessage={fieldState.error?.message}
          excludedLabels={[name]}
          selectTextOnFocus
          value={field.value}
          onChangeText={field.onChange}
        />
      </BottomSheet>
    </>
  );
}
