import {act, fireEvent, screen, within} from '@testing-library/react-native';

import {alert, button, launch, openFromMenu, quit, tap, wait} from '@/test/app';
import {panelNames, panels} from '@/test/board';
import {anEntry} from '@/test/builders';
import {busyHistory, entryDaysAgo} from '@/test/entries';
import {phone} from '@/test/fakes/phone';
import {entryNames, launchWithPremium, openHistoryOf} from '@/test/history';
import {givenChild, givenPremium, storedEntries} from '@/test/stored';

describe('the list', () => {
  it('says so when nothing is logged', async () => {
    await openHistoryOf([]);

    expect(
      screen.getByRole('heading', {name: 'Nothing logged yet'}),
    ).toBeOnTheScreen();
  });

  it('jumps to a tapped day of an earlier month', async () => {
    await openHistoryOf([
      entryDaysAgo(10, {routineName: 'Bedtime'}),
      anEntry(),
    ]);

    await tap('Previous month');
    await tap(/^Monday, December 28/);

    expect(entryNames()).toEqual(['Bedtime, Completed, 10:00 AM']);
  });

  it('starts the week on the phone’s first weekday', async () => {
    phone.firstWeekday = 2;

    await openHistoryOf([anEntry()]);

    const [first] = screen.getAllByText(/^(Sun|Mon)$/, {
      includeHiddenElements: true,
    });
    expect(first).toHaveTextContent('Mon');
  });

  it('reaches an entry that was filed in a zone where it was already tomorrow', async () => {
    await openHistoryOf([anEntry({filedOn: '2027-01-08'})]);

    await tap(/^Friday, January 8/);

    expect(entryNames()).toHaveLength(1);
  });

  it('reloads a deleted photo as a placeholder with its label', async () => {
    await openHistoryOf([
      anEntry({steps: [{photoId: 'deleted', label: 'Bath'}, 'Bed']}),
    ]);

    await tap(/^Bath › Bed/);

    expect(panelNames()[0]).toBe('First, Bath, step 1 of 2');
    expect(
      within(panels()[0]).getByTestId('missing-picture'),
    ).toBeOnTheScreen();
  });
});

describe('a long history', () => {
  it('loads all of 1,800 entries from a store that refuses values over 2 MB', async () => {
    await openHistoryOf(busyHistory(20));

    await tap('Export CSV');

    expect(phone.shared[0].text.match(/,completed,7,/g)).toHaveLength(1800);
  });

  it('mounts no more rows with 18,000 entries than with 1,800', async () => {
    await openHistoryOf(busyHistory(20));
    const rowCount = entryNames().length;
    quit();
    phone.storage.clear();

    await openHistoryOf(busyHistory(200));

    expect(rowCount).toBeGreaterThan(0);
    expect(entryNames()).toHaveLength(rowCount);
  });
});

describe('the 90 days', () => {
  it('purges older entries at launch, on the free tier too', async () => {
    const kept = entryDaysAgo(89);
    givenChild({entries: [entryDaysAgo(90), kept]});

    await launch();

    expect(storedEntries()).toEqual([kept]);
  });

  it('purges the entries of a child who is not active', async () => {
    givenChild();
    const otherId = givenChild({name: 'Ben', entries: [entryDaysAgo(90)]});

    await launch();

    expect(storedEntries(otherId)).toEqual([]);
  });

  it('hides older entries when the purge fails', async () => {
    phone.failsToWrite = key => key.startsWith('log:');

    await openHistoryOf([entryDaysAgo(90), anEntry()]);

    expect(entryNames()).toHaveLength(1);
  });

  it('offers Export when the oldest entries are about to leave', async () => {
    await openHistoryOf([entryDaysAgo(89)]);

    await tap('Export');

    expect(screen.getByText(/oldest entries leave tomorrow/)).toBeOnTheScreen();
    expect(phone.shared[0].text).toContain('2026-10-10,10:00');
  });
});

describe('an unreadable day', () => {
  const yesterdayKey = 'log:child-1:2027-01-06';

  it('is set aside when damaged, and the other days load', async () => {
    await launchWithPremium({entries: [anEntry()]});
    phone.storage.set(yesterdayKey, '[{"id":');

    await openFromMenu('History');

    expect(alert().title).toBe('Some data couldn’t be read');
    expect(entryNames()).toHaveLength(1);
  });

  it('loads on Retry after a read error', async () => {
    phone.failsToRead = key => key === yesterdayKey;
    await openHistoryOf([entryDaysAgo(1), anEntry()]);
    phone.failsToRead = () => false;

    await tap('Retry');

    expect(entryNames()).toHaveLength(2);
  });
});

describe('the CSV file', () => {
  it('holds no other child’s data', async () => {
    givenChild({entries: [anEntry()]});
    givenChild({name: 'Ben', entries: [anEntry({steps: ['Bus', 'School']})]});
    givenPremium();
    await launch();
    await openFromMenu('History');

    await tap('Export CSV');

    expect(phone.shared[0].text.split('\r\n').slice(1)).toEqual([
      '2027-01-07,10:00,Ana,completed,2,"Shoes > Park"',
    ]);
  });

  it('is shared once after a double tap', async () => {
    await openHistoryOf([anEntry()]);
    const exportButton = button('Export CSV');

    act(() => {
      fireEvent.press(exportButton);
      fireEvent.press(exportButton);
    });
    await wait();

    expect(phone.shared).toHaveLength(1);
  });

  it('is not shared when the disk is full, and the adult is told', async () => {
    await openHistoryOf([anEntry()]);
    phone.failsToWrite = target => target.endsWith('.csv');

    await tap('Export CSV');

    expect(alert().title).toBe('That didn’t work');
    expect(phone.shared).toEqual([]);
  });
});
