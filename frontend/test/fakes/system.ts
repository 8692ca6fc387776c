import {AccessibilityInfo, Alert, AppState, BackHandler} from 'react-native';

import {phone} from '@/test/fakes/phone';

// Required, not imported: the router's testing library has replaced it.
const Linking = require('expo-linking');

export const listeners = {
  appState: new Set(),
  back: new Set(),
  link: new Set(),
};

function subscribeTo(group) {
  return (_event, listener) => {
    group.add(listener);
    return {remove: () => group.delete(listener)};
  };
}

export function fakeSystem() {
  Object.values(listeners).forEach(group => group.clear());
  AppState.currentState = 'active';
  AppState.addEventListener = subscribeTo(listeners.appState);
  BackHandler.addEventListener = subscribeTo(listeners.back);
  AccessibilityInfo.isReduceMotionEnabled = async () => phone.reducesMotion;
  Alert.alert = (title, message, buttons) =>
    phone.alerts.push({title, message, buttons});
}

Linking.addEventListener = subscribeTo(listeners.link);

// On a phone every view has a native tag, and sheets warn when they find none.
jest
  .spyOn(require('react-native'), 'findNodeHandle', 'get')
  .mockReturnValue(view => (view ? 1 : null));
