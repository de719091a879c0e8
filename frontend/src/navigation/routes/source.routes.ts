import { SourceBrowserScreen } from '../../screens/source-browser/source-browser.screen';
import { SourceEditorScreen } from '../../screens/source-editor/source-editor.screen';
import { SourcesScreen } from '../../screens/sources/sources.screen';

export const sourceRoutes = {
  Sources: SourcesScreen,
  SourceBrowser: SourceBrowserScreen,
  SourceEditor: SourceEditorScreen,
};
