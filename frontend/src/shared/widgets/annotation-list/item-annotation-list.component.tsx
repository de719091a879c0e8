import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnnotationCard } from '../../components/annotation-card/annotation-card.component';
import { AppText } from '../../components/app-text/app-text.component';
import { Button } from '../../components/button/button.component';
import { SectionLabel } from '../../components/list-row/section-label.component';
import { useListItemAnnotationsQuery } from '../../services/items/items.api';
import { useAnnotationExport } from '../annotation-export/annotation-export.hooks';

const PREVIEW_COUNT = 20;

/** An item's first highlights and notes under a section label, for use inside a scroll view. */
export function ItemAnnotationList({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation(['reader', 'notes']);
  const { isExporting, shareExport } = useAnnotationExport(itemId);
  const navigation = useNavigation();
  const { data: annotations } = useListItemAnnotationsQuery({ itemId });
  return (
    <View>
      <SectionLabel text={t('annotation.listTitle')} />
      {annotations?.length === 0 && (
        <AppText variant="detail" color="textSecondary">
          {t('annotation.listEmpty')}
        </AppText>
      )}
      {annotations?.slice(0, PREVIEW_COUNT).map((annotation) => (
        <AnnotationCard
          key={annotation.id}
          annotation={annotation}
          onPress={() => navigation.navigate('Reader', { itemId, locator: annotation.locator })}
        />
      ))}
      {annotations && annotations.length > PREVIEW_COUNT && (
        <Button
          variant="text"
          label={t('annotation.showAll', { count: annotations.length })}
          onPress={() => navigation.navigate('Notes', { itemId })}
        />
      )}
      {annotations && annotations.length > 0 && (
        <Button
          variant="secondary"
          icon={Share}
          label={t('notes:export')}
          isBusy={isExporting}
          onPress={() => void shareExport()}
        />
      )}
    </View>
  );
}
