import { CollectionBrowserScreen } from '../../screens/collection-browser/collection-browser.screen';
import { CollectionDetailsScreen } from '../../screens/collection-details/collection-details.screen';
import { CollectionEditorScreen } from '../../screens/collection-editor/collection-editor.screen';
import { ItemDetailsScreen } from '../../screens/item-details/item-details.screen';
import { ItemEditorScreen } from '../../screens/item-editor/item-editor.screen';

export const libraryRoutes = {
  ItemDetails: ItemDetailsScreen,
  ItemEditor: ItemEditorScreen,
  CollectionBrowser: CollectionBrowserScreen,
  CollectionDetails: CollectionDetailsScreen,
  CollectionEditor: CollectionEditorScreen,
};
