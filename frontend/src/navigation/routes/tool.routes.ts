import { LicencesScreen } from '../../screens/licences/licences.screen';
import { ListenScreen } from '../../screens/listen/listen.screen';
import { NotesScreen } from '../../screens/notes/notes.screen';
import { ReadingDefaultsScreen } from '../../screens/reading-defaults/reading-defaults.screen';

export const toolRoutes = {
  Licences: LicencesScreen,
  Listen: ListenScreen,
  Notes: NotesScreen,
  ReadingDefaults: ReadingDefaultsScreen,
};
