import { CollectionBrowserScreen } from '../../screens/collection-browser/collection-browser.screen';
import { CollectionDetailsScreen } from '../../screens/collection-details/collection-details.screen';
import { CollectionEditorScreen } from '../../screens/collection-editor/collection-editor.screen';
import { ItemDetailsScreen } from '../../screens/item-details/item-details.screen';

export const libraryRoutes = {
  ItemDetails: ItemDetailsScreen,
  CollectionBrowser: CollectionBrowserScreen,
  CollectionDetails: CollectionDetailsScreen,
  CollectionEditor: CollectionEditorScreen,
};
