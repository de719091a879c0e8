import { ListenScreen } from '../../screens/listen/listen.screen';
import { NotesScreen } from '../../screens/notes/notes.screen';

export const toolRoutes = {
  Listen: ListenScreen,
  Notes: NotesScreen,
};
