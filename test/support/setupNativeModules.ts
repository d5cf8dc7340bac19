import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { initializeTranslations } from '@/locales';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-GB' }];
  const calendars = [{ uses24hourClock: true }];
  return { useLocales: () => locales, useCalendars: () => calendars };
});

// Jest has no layout engine. The Jest setup that FlashList 2.0.2 ships refers to a missing export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 76 }),
  };
});

configure({ asyncUtilTimeout: 15_000 });
initializeTranslations();
