import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParams, TabParams } from './routes';

export const Stack = createNativeStackNavigator<StackParams>();

export const Tab = createBottomTabNavigator<TabParams>();
