import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import '@/i18n';

configure({ asyncUtilTimeout: 30_000 });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
