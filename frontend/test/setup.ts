import 'react-native-gesture-handler/jestSetup';
import 'expo-router/testing-library';

import {resetPhone} from '@/test/fakes/phone';
import {fakeSystem} from '@/test/fakes/system';
import {forgetStores} from '@/test/fakes/zustand';
import {NOW} from '@/test/time';

// The router's testing library mocks Reanimated in a way that breaks sheets.
jest.dontMock('react-native-reanimated');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@/test/fakes/asyncStorage'),
);
jest.mock('@react-native-community/datetimepicker', () =>
  require('@/test/fakes/dateTimePicker'),
);
jest.mock('expo-asset', () => require('@/test/fakes/asset'));
jest.mock('expo-audio', () => require('@/test/fakes/audio'));
jest.mock('expo-crypto', () => require('@/test/fakes/crypto'));
jest.mock('expo-file-system', () => require('@/test/fakes/fileSystem'));
jest.mock('expo-font', () => ({isLoaded: () => true}));
jest.mock('expo-image-manipulator', () =>
  require('@/test/fakes/imageManipulator'),
);
jest.mock('expo-image-picker', () => require('@/test/fakes/imagePicker'));
jest.mock('expo-keep-awake', () => require('@/test/fakes/keepAwake'));
jest.mock('expo-localization', () => require('@/test/fakes/localization'));
jest.mock('expo-network', () => require('@/test/fakes/network'));
jest.mock('expo-notifications', () => require('@/test/fakes/notifications'));
jest.mock('expo-print', () => require('@/test/fakes/print'));
jest.mock('expo-secure-store', () => require('@/test/fakes/secureStore'));
jest.mock('expo-sharing', () => require('@/test/fakes/sharing'));
jest.mock('expo-speech', () => require('@/test/fakes/speech'));
jest.mock('zustand', () => require('@/test/fakes/zustand'));

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
  resetPhone();
  forgetStores();
  fakeSystem();
});
