import Constants from 'expo-constants';
import {Platform} from 'react-native';

import {browserServices} from '@/dev/browser/browserServices';
import FakeAdBanner from '@/dev/FakeAdBanner';
import {fakeBilling} from '@/dev/fakeBilling';
import {phoneServices, type Services} from '@/services/services';

const BACKEND_PORT = 3000;

const isBrowser = Platform.OS === 'web';

// The backend runs on the computer that served this bundle.
const host = isBrowser
  ? location.hostname
  : Constants.expoConfig?.hostUri?.split(':')[0];

export const devServices: Services = {
  ...phoneServices,
  ...(isBrowser && browserServices),
  apiUrl: phoneServices.apiUrl ?? `http://${host}:${BACKEND_PORT}`,
  billing: fakeBilling,
  adSlot: {Banner: FakeAdBanner},
};
