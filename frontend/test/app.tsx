import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderRouter} from 'expo-router/testing-library';
import path from 'node:path';
import {Profiler} from 'react';
import {AppState} from 'react-native';

import FakeAdBanner from '@/dev/FakeAdBanner';
import {fakeBilling} from '@/dev/fakeBilling';
import {useSwitches} from '@/dev/switches';
import {ServicesContext} from '@/hooks/useServices';
import {phoneServices} from '@/services/services';
import {phone} from '@/test/fakes/phone';
import {listeners} from '@/test/fakes/system';
import {forgetStores} from '@/test/fakes/zustand';

const ROUTES = path.resolve(__dirname, '../app');
export const FRAME_MS = 20;

export const services = {
  ...phoneServices,
  apiUrl: 'https://backend.test',
  billing: fakeBilling,
  adSlot: {Banner: FakeAdBanner},
};

beforeEach(() => {
  useSwitches.setState(useSwitches.getInitialState());
  phone.storage.clear();
  phone.writes = [];
});

/** Lets time pass, and with it timers, promises and renders. */
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // Effects run as `act` ends, and may set a timer that is due at once.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Starts the real routes on whatever the phone holds. */
export async function launch(handedIn = services) {
  renderRouter(ROUTES, {
    wrapper: ({children}) => (
      <Profiler id="app" onRender={() => (phone.commits += 1)}>
        <ServicesContext value={handedIn}>{children}</ServicesContext>
      </Profiler>
    ),
  });
  await wait();
  await wait(FRAME_MS);
}

/** Ends the app's process: only what is on the phone is left. */
export function quit() {
  screen.unmount();
  forgetStores();
  phone.failedValues.clear();
}

export async function restart() {
  quit();
  await launch();
}

async function setAppState(state) {
  AppState.currentState = state;
  await act(async () =>
    listeners.appState.forEach(listener => listener(state)),
  );
  await wait();
}

/** The clock moves on, but timers sleep, as they do in the background. */
export async function leaveAppFor(ms) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + ms);
  await setAppState('active');
}

/** Android's Back. Resolves to whether the app stayed open. */
export async function pressBack() {
  let wasHandled;
  await act(async () => {
    wasHandled = [...listeners.back].reverse().some(listener => listener());
  });
  await wait();
  return wasHandled;
}

export async function openLink(url) {
  await act(async () => listeners.link.forEach(listener => listener({url})));
  await wait();
}

export function button(name) {
  return screen.getByRole('button', {name});
}

export async function press(element) {
  phone.taps += 1;
  fireEvent.press(element);
  await wait();
}

export function tap(name, role = 'button') {
  return press(screen.getByRole(role, {name}));
}

export async function screenReaderAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}});
  await wait();
}

/** By label, since the testing library knows only iOS's switch by its role. */
function switchNamed(name) {
  return screen
    .getAllByLabelText(name)
    .find(({props}) => props.accessibilityRole === 'switch');
}

export function isOn(name) {
  const {value: onIos, on: onAndroid} = switchNamed(name).props;
  return onIos ?? onAndroid;
}

export async function toggle(name) {
  fireEvent(switchNamed(name), 'valueChange', !isOn(name));
  await wait();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export async function openFromMenu(name) {
  await tap('Menu');
  await tap(name);
}

/** The alert that is on top, if any. */
export function alert() {
  return phone.alerts.at(-1);
}

export async function answerAlert(text) {
  const {onPress} = phone.alerts
    .pop()
    .buttons.find(choice => choice.text === text);
  await act(async () => onPress?.());
  await wait();
}
