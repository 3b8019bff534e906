import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { Routes } from './routes';

export const useAppNavigation = (): StackNavigationProp<Routes> =>
  useNavigation<StackNavigationProp<Routes>>();
