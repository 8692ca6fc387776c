import {screen} from '@testing-library/react-native';

import {CELEBRATION_MS} from '@/constants/limits';
import {
  isOn,
  launch,
  leaveAppFor,
  openFromMenu,
  press,
  tap,
  toggle,
  wait,
} from '@/test/app';
import {currentPanelName, labels, panels, startTimer} from '@/test/board';
import {SEVEN_STEPS} from '@/test/builders';
import {phone} from '@/test/fakes/phone';
import {switchTo} from '@/test/profiles';
import {givenChild, givenPremium} from '@/test/stored';
import {MINUTE} from '@/test/time';

const TIMED_STEPS = [
  {label: 'Read', timerMinutes: 1},
  {label: 'Draw', timerMinutes: 2},
  {label: 'Play'},
];

async function launchWith(comfort, steps = SEVEN_STEPS) {
  givenChild({comfort, steps});
  givenPremium();
  await launch();
}

async function endTimer() {
  await startTimer(1);
  await leaveAppFor(MINUTE);
}

function celebration() {
  if (screen.queryByTestId('confetti')) return 'confetti';
  return screen.queryByText('Time’s up!') ? 'a still picture' : 'nothing';
}

describe('the celebration', () => {
  it.each([
    ['gentle', 'a still picture'],
    ['none', 'nothing'],
  ])('set to %s shows %s', async (setting, shown) => {
    await launchWith({celebration: setting});

    await endTimer();

    expect(celebration()).toBe(shown);
  });

  it('set to none moves on at once', async () => {
    await launchWith({celebration: 'none'});

    await endTimer();

    expect(currentPanelName()).toBe('Toilet, step 2 of 7');
  });

  it('is a still picture under Reduce Motion', async () => {
    phone.reducesMotion = true;
    await launchWith({celebration: 'confetti'});

    await endTimer();

    expect(celebration()).toBe('a still picture');
  });

  it('is silent with the chime off', async () => {
    await launchWith({chime: false});

    await endTimer();

    expect(phone.chimes).toBe(0);
  });

  it('can be previewed', async () => {
    await launchWith({});
    await openFromMenu('Settings');
    await tap(/Celebration/);
    await tap(/Gentle/, 'radio');

    await tap('Preview');

    expect([celebration(), phone.chimes]).toEqual(['a still picture', 1]);
  });
});

describe('labels', () => {
  it('are not spoken by default', async () => {
    await launchWith({});
    await tap('Lock');

    await press(panels()[0]);

    expect(phone.spoken).toEqual([]);
  });

  it('are spoken on a tap on the free tier', async () => {
    givenChild({comfort: {speakLabels: true}, steps: ['Shoes', 'Park']});
    await launch();

    await press(panels()[1]);

    expect(phone.spoken).toEqual([{text: 'Park', language: 'en'}]);
  });

  it('are spoken as each turn comes', async () => {
    await launchWith({speakLabels: true});
    await tap('Lock');

    await press(panels()[0]);

    expect(phone.spoken).toEqual([
      {text: 'Wake', language: 'en'},
      {text: 'Toilet', language: 'en'},
    ]);
  });
});

describe('now and next', () => {
  beforeEach(() => launchWith({nowAndNext: true}));

  it('shows only the second and third of seven once the first is checked', async () => {
    await tap('Lock');

    await press(panels()[0]);

    expect(labels()).toEqual(['Toilet', 'Wash']);
  });

  it('moves on by one step on a quick double tap', async () => {
    await tap('Lock');

    await press(panels()[0]);
    await press(panels()[0]);

    expect(labels()).toEqual(['Toilet', 'Wash']);
  });

  it('shows the adult every step', () => {
    expect(labels()).toEqual(SEVEN_STEPS);
  });
});

describe('timers in turn', () => {
  it('are off by default', async () => {
    await launchWith({}, TIMED_STEPS);

    await tap('Lock');

    expect(screen.queryByRole('timer')).toBeNull();
  });

  it('wait until the board is locked', async () => {
    await launchWith({timersInTurn: true}, TIMED_STEPS);

    expect(screen.queryByRole('timer')).toBeNull();
  });

  it('start the next step’s minutes after the celebration', async () => {
    await launchWith({timersInTurn: true, celebration: 'gentle'}, TIMED_STEPS);
    await tap('Lock');

    await leaveAppFor(MINUTE);
    await wait(CELEBRATION_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  });
});

it('keeps different settings for two children', async () => {
  givenChild({name: 'Ana'});
  givenChild({name: 'Ben'});
  givenPremium();
  await launch();
  await openFromMenu('Settings');
  await toggle('Say labels aloud');
  await tap('Back');
  const speaks = {};

  for (const name of ['Ben', 'Ana']) {
    await switchTo(name);
    await openFromMenu('Settings');
    speaks[name] = isOn('Say labels aloud');
    await tap('Back');
  }

  expect(speaks).toEqual({Ana: true, Ben: false});
});
