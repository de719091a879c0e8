import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button/button.component';
import { ListRow } from '../../../shared/components/list-row/list-row.component';
import { BottomSheet } from '../../../shared/components/modal/bottom-sheet.component';
import { useDatabaseWrite } from '../../../shared/context/database-write.hooks';
import { setFacetHidden } from '../../../shared/database/repositories/facet-override.repository';
import type { FacetCollection } from '../../../shared/domain/library/collection';

export function HiddenCollections({
  collections,
}: {
  collections: readonly FacetCollection[];
}): ReactElement {
  const { t } = useTranslation('collections');
  const writeDatabase = useDatabaseWrite();
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && collections.length === 0) setIsOpen(false);
  return (
    <>
      {collections.length > 0 && (
        <ListRow
          icon={EyeOff}
          label={t('hidden')}
          value={String(collections.length)}
          onPress={() => setIsOpen(true)}
        />
      )}
      <BottomSheet isVisible={isOpen} title={t('hidden')} onClose={() => setIsOpen(false)}>
        {collections.map(({ source, key, name }) => (
          <ListRow
            key={`${source}/${key}`}
            label={name}
            description={t(`sources.${source}`)}
            trailing={
              <Button
                variant="text"
                label={t('show')}
                aria-label={t('unhideNamed', { name })}
                onPress={() =>
                  writeDatabase((context) =>
                    setFacetHidden(context, { facet: source, key, isHidden: false }),
                  )
                }
              />
            }
          />
        ))}
      </BottomSheet>
    </>
  );
}
