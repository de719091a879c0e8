import { SourcesScreen } from '../../screens/sources/sources.screen';

export const sourceRoutes = {
  Sources: SourcesScreen,
};
