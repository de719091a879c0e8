import type { AnnotationColour } from '@endleaf/contracts/reading';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ToolbarButton } from '../../shared/components/button/toolbar-button.component';
import { Chip } from '../../shared/components/chip/chip.component';
import { ColourSwatches } from '../../shared/components/colour-swatches/colour-swatches.component';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import { SearchField } from '../../shared/components/text-field/search-field.component';
import { useAnnotationExport } from '../../shared/widgets/annotation-export/annotation-export.hooks';
import { NoteList } from './note-list.component';
import { useNotesStyles } from './notes.styles';

export function NotesScreen({
  route,
}: StaticScreenProps<{ itemId: string } | undefined>): ReactElement {
  const { t } = useTranslation(['notes', 'reader']);
  const styles = useNotesStyles();
  const navigation = useNavigation();
  const itemId = route.params?.itemId;
  const [query, setQuery] = useState('');
  const [colour, setColour] = useState<AnnotationColour | null>(null);
  const { isExporting, shareExport } = useAnnotationExport(itemId);
  return (
    <ScreenLayout
      title={t('title')}
      onBack={navigation.goBack}
      actions={
        <ToolbarButton
          icon={Share}
          label={t('export')}
          disabled={isExporting}
          onPress={() => void shareExport()}
        />
      }
    >
      <View style={styles.controls}>
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
        <View style={styles.colourFilter}>
          <Chip
            label={t('allColours')}
            isSelected={colour === null}
            onPress={() => setColour(null)}
          />
          <ColourSwatches
            value={colour}
            getLabel={(name) => t(`reader:annotation.colours.${name}`)}
            onPress={(name) => setColour(name === colour ? null : name)}
          />
        </View>
      </View>
      <NoteList filter={{ itemId, query, colour }} />
    </ScreenLayout>
  );
}
