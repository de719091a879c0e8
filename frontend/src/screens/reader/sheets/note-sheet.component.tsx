import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Button } from '../../../shared/components/button/button.component';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import { ColourSwatches } from '../../../shared/components/colour-swatches/colour-swatches.component';
import { BottomSheet } from '../../../shared/components/modal/bottom-sheet.component';
import { TextField } from '../../../shared/components/text-field/text-field.component';
import { useDatabaseWrite } from '../../../shared/context/database-write.hooks';
import { useDeferredSave } from '../../../shared/context/deferred-save.hooks';
import {
  type AnnotationContent,
  saveAnnotation,
} from '../../../shared/database/repositories/annotation.repository';
import { ANNOTATION_SWATCHES } from '../../../shared/theme/palettes';
import { useSheetStyles } from './sheets.styles';

const AUTOSAVE_DELAY_MS = 1000;

interface NoteSheetProps {
  initialContent: AnnotationContent;
  isStored: boolean;
  onDelete: (content: AnnotationContent) => Promise<void>;
  onHidden: () => void;
}

/** Edits a note. It saves while the user types and whenever the sheet closes, so no text can be lost. */
export function NoteSheet({
  initialContent,
  isStored,
  onDelete,
  onHidden,
}: NoteSheetProps): ReactElement {
  const { t } = useTranslation(['reader', 'common']);
  const styles = useSheetStyles();
  const writeDatabase = useDatabaseWrite();
  const [content, setContent] = useState(initialContent);
  const [state, setState] = useState<'editing' | 'failed' | 'closed'>('editing');
  const annotationIdRef = useRef(initialContent.id);
  const { scheduleSave, flushSave } = useDeferredSave(
    (value: AnnotationContent) =>
      writeDatabase(async (context) => {
        annotationIdRef.current = await saveAnnotation(context, {
          ...value,
          id: annotationIdRef.current,
        });
      }),
    AUTOSAVE_DELAY_MS,
  );

  function changeContent(changes: Partial<AnnotationContent>): void {
    setContent({ ...content, ...changes });
    scheduleSave({ ...content, ...changes });
  }

  async function saveAndClose(): Promise<void> {
    // Saving unedited content would overwrite an edit that a sync delivered in the meantime.
    if (!isStored || content !== initialContent) scheduleSave(content);
    setState((await flushSave()) ? 'closed' : 'failed');
  }

  async function deleteAndClose(): Promise<void> {
    await flushSave();
    setState('closed');
    await onDelete({ ...content, id: annotationIdRef.current });
  }

  return (
    <BottomSheet
      title={t('annotation.note')}
      isVisible={state !== 'closed'}
      onClose={() => void saveAndClose()}
      onHidden={onHidden}
      footer={<Button label={t('common:save')} onPress={() => void saveAndClose()} />}
    >
      <View style={styles.stack}>
        <View style={[styles.quote, { borderColor: ANNOTATION_SWATCHES[content.colour] }]}>
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {content.quote}
          </AppText>
        </View>
        <TextField
          label={t('annotation.noteField')}
          multiline
          autoFocus
          value={content.noteText ?? ''}
          errorMessage={state === 'failed' ? t('common:saveFailed') : undefined}
          onChangeText={(noteText) => changeContent({ noteText })}
        />
        <View style={styles.toolbar}>
          <ColourSwatches
            value={content.colour}
            getLabel={(colour) => t(`annotation.colours.${colour}`)}
            onPress={(colour) => changeContent({ colour })}
          />
          <ToolbarButton
            icon={Trash}
            color="danger"
            label={t('annotation.delete')}
            onPress={() => void deleteAndClose()}
          />
        </View>
      </View>
    </BottomSheet>
  );
}
