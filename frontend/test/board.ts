import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {getAnimatedStyle} from 'react-native-reanimated';

import {press, tap, type, wait} from '@/test/app';
import {imageAt} from '@/test/fakes/images';
import {phone} from '@/test/fakes/phone';

const CARD = {width: 340, height: 200};
const AT_REST = {scale: 1, translationX: 0, translationY: 0};

export function panels() {
  return screen.getAllByRole('button', {name: /(step \d of|paso \d de) \d/});
}

/** What a screen reader says of each panel. */
export function panelNames() {
  return panels().map(panel => panel.props.accessibilityLabel);
}

/** The same, without roles and places. */
export function labels() {
  return panelNames().map(name =>
    name.replace(/^(First|Then), |, step \d.*$/g, ''),
  );
}

export function isLocked() {
  return screen.queryByRole('button', {name: /to unlock/}) !== null;
}

export function currentPanelName() {
  return screen.getByRole('button', {name: /step \d of \d/, selected: true})
    .props.accessibilityLabel;
}

/** The file that a panel shows, as it is on disk. */
export function photoOn(position) {
  const {source} = within(panels()[position]).getByTestId('photo').props;
  return imageAt(source[0].uri);
}

export async function addPhotos(position, ...images) {
  phone.nextImages = images;
  await press(panels()[position]);
  await tap('Library');
}

export async function label(name, text) {
  await tap(new RegExp(`label (to|of) ${name}`));
  await type('Label', text);
  await tap('Save');
}

export async function panelAction(position, action) {
  await press(panels()[position]);
  await tap(action);
}

export async function gesture(testId, ...frames) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), [
      {...AT_REST, state: State.BEGAN},
      {...AT_REST, state: State.ACTIVE},
      ...frames,
      {...frames.at(-1), state: State.END},
    ]);
  });
  await wait();
}

/** Jest runs no recognizer, so this decides as the hold's own settings would. */
async function holdFor(testId, ms) {
  const landed = ms >= getByGestureTestId(testId).config.minDurationMs;
  await wait(ms);
  if (landed) await gesture(testId);
  return landed;
}

export async function pressLog(ms = 50) {
  if (!(await holdFor('log-hold', ms))) await gesture('log-tap');
}

export async function holdCorner(ms = 3000) {
  await holdFor('unlock-hold', ms);
}

export async function dragPanel(from, to) {
  screen.getAllByTestId(/^card-/).forEach((card, position) => {
    fireEvent(card, 'layout', {
      nativeEvent: {layout: {...CARD, x: 0, y: position * CARD.height}},
    });
  });
  await wait();
  await gesture(`swap-${from}`, {
    translationX: 0,
    translationY: (to - from) * CARD.height,
  });
}

export function pinchPhoto(position, scale) {
  const {height: side} = within(panels()[position]).getByTestId('photo').props
    .style;
  return gesture(`pinch-${position}`, {
    scale,
    focalX: side / 2,
    focalY: side / 2,
  });
}

export function dragPhoto(position, translationX, translationY) {
  return gesture(`pan-${position}`, {translationX, translationY});
}

/** The crop on screen, to the nearest point. */
export async function shownCrop(position) {
  await wait(50);
  const {transform} = getAnimatedStyle(screen.getByTestId(`crop-${position}`));
  const {scale, translateX, translateY} = Object.assign({}, ...transform);
  return {scale, x: Math.round(translateX), y: Math.round(translateY)};
}

export async function enterPin(pin) {
  for (const digit of pin) await tap(digit);
}

export async function startTimer(minutes) {
  await tap('Timer');
  await tap(`${minutes} min`);
}
