import { SearchScreen } from '../../screens/Search';
import { RootStack } from '../stack';

export type InsightParamList = { Search: undefined };

export const insightRoutes = <RootStack.Screen name="Search" component={SearchScreen} />;
