import {fireEvent, screen} from '@testing-library/react-native';

import {alert, answerAlert, button, launch, tap, type, wait} from '@/test/app';
import {pressLog} from '@/test/board';
import {anEntry} from '@/test/builders';
import {entryDaysAgo} from '@/test/entries';
import {phone} from '@/test/fakes/phone';
import {daysRead, entryNames, openHistoryOf} from '@/test/history';
import {givenChild, storedEntries} from '@/test/stored';

async function editMorning(details = {}) {
  await openHistoryOf([
    anEntry({routineName: 'Morning', ...details}),
    anEntry({routineName: 'Snack'}),
  ]);
  await tap('Edit entry: Morning, 10:00 AM');
}

describe('Add details, on the free tier', () => {
  beforeEach(async () => {
    givenChild({entries: [entryDaysAgo(1)]});
    await launch();
    await pressLog();
    await tap('Add details');
  });

  it('saves the help given and a note, and returns to the board', async () => {
    await tap('Verbal', 'radio');
    await type('Note', ' A song helped.\n');
    await tap('Save');

    expect(storedEntries().at(-1)).toMatchObject({
      help: 'verbal',
      note: 'A song helped.',
    });
    expect(button('Menu')).toBeOnTheScreen();
  });

  it('reads only the entry’s own day', () => {
    expect(daysRead()).toEqual(['2027-01-07']);
  });
});

describe('correcting an entry', () => {
  it('shows a changed outcome in History', async () => {
    await editMorning();

    await tap('Needed more time', 'radio');
    await tap('Save');

    expect(entryNames()).toEqual([
      'Morning, Needed more time, 10:00 AM',
      'Snack, Completed, 10:00 AM',
    ]);
  });

  it('clears the help given', async () => {
    await editMorning({help: 'physical'});

    await tap('Not recorded', 'radio');
    await tap('Save');

    expect(storedEntries()[0].help).toBeNull();
  });

  it('deletes it after one question, even with unsaved changes', async () => {
    await editMorning();
    await type('Note', 'Logged by mistake');

    await tap('Delete entry');
    await answerAlert('Delete');

    expect(alert()).toBeUndefined();
    expect(entryNames()).toEqual(['Snack, Completed, 10:00 AM']);
  });

  it('keeps it when deleting is cancelled', async () => {
    await editMorning();

    await tap('Delete entry');
    await answerAlert('Cancel');

    expect(storedEntries()).toHaveLength(2);
  });

  it('refuses a note past its limit', async () => {
    await editMorning();

    await type('Note', 'a'.repeat(301));
    await tap('Save');

    expect(screen.getByText('Use 300 characters or fewer.')).toBeOnTheScreen();
    expect(storedEntries()[0].note).toBe('');
  });

  it('goes back without a question when nothing changed', async () => {
    await editMorning();

    await tap('Back');

    expect(alert()).toBeUndefined();
    expect(entryNames()).toHaveLength(2);
  });
});

describe('a typed note', () => {
  beforeEach(async () => {
    await editMorning();
    await type('Note', 'A song helped.');
  });

  it('stays when the adult goes back and then cancels', async () => {
    await tap('Back');
    await answerAlert('Cancel');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('A song helped.');
  });

  it('is dropped once the adult agrees', async () => {
    await tap('Back');
    await answerAlert('Discard');

    expect(entryNames()).toHaveLength(2);
    expect(storedEntries()[0].note).toBe('');
  });

  it('is asked about after a swipe back', async () => {
    fireEvent(screen.getByLabelText('Note'), 'nativeDismissCancelled', {
      nativeEvent: {dismissCount: 1},
    });
    await wait();

    expect(alert().title).toBe('Discard your changes?');
  });

  it('stays when the save fails', async () => {
    phone.failsToWrite = key => key.startsWith('log:');

    await tap('Save');
    await answerAlert('Cancel');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('A song helped.');
  });
});
