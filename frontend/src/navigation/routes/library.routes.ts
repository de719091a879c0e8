import { ItemDetailsScreen } from '../../screens/item-details/item-details.screen';

export const libraryRoutes = {
  ItemDetails: ItemDetailsScreen,
};
