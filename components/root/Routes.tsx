import { createStackNavigator } from '@react-navigation/stack';

import type { RouteParams } from '../layout/navigation';

export const Routes = createStackNavigator<RouteParams>();
