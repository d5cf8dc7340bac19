import 'react-native-gesture-handler/jestSetup';

import { initializeTranslations } from '@/locales';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

initializeTranslations();
