import {screen} from '@testing-library/react-native';
import {StatusBar} from 'react-native';

import {button, launch, openFromMenu, restart, tap} from '@/test/app';
import {phone} from '@/test/fakes/phone';
import {givenChild, givenPremium, givenSettings} from '@/test/stored';

function isDark() {
  return screen.UNSAFE_getByType(StatusBar).props.barStyle === 'light-content';
}

describe('the language', () => {
  it('follows the first of the phone’s that the app speaks', async () => {
    phone.languageCodes = ['ca', 'es', 'en'];

    await launch();
    await tap('Omitir');

    expect(button('Peque 1, cambiar de perfil')).toBeOnTheScreen();
  });

  it('is English when the app speaks none of the phone’s', async () => {
    phone.languageCodes = ['fr'];

    await launch();

    expect(button('Skip')).toBeOnTheScreen();
  });

  it('changes at once when it is chosen', async () => {
    givenChild();
    await launch();
    await openFromMenu('Settings');

    await tap(/Language/);
    await tap('Español', 'radio');

    expect(screen.getByRole('heading', {name: 'Ajustes'})).toBeOnTheScreen();
  });
});

describe('the theme', () => {
  it('is kept after a restart', async () => {
    givenChild();
    givenPremium();
    await launch();
    await openFromMenu('Settings');
    await tap(/Theme/);
    await tap('Dark', 'radio');

    await restart();

    expect(isDark()).toBe(true);
  });

  it('follows the phone on the free tier', async () => {
    givenChild();
    givenSettings({theme: 'dark'});

    await launch();

    expect(isDark()).toBe(false);
  });
});

describe('the tutorial', () => {
  it('does not come back once skipped', async () => {
    await launch();
    await tap('Skip');

    await restart();

    expect(button('Add step')).toBeOnTheScreen();
  });

  it('can be replayed from Settings', async () => {
    givenChild();
    await launch();
    await openFromMenu('Settings');

    await tap('Replay tutorial');

    expect(screen.getByText('1 of 6')).toBeOnTheScreen();
  });
});
