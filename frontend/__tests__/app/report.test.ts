import {screen} from '@testing-library/react-native';

import {button, launch, leaveAppFor, openFromMenu, tap, wait} from '@/test/app';
import {anEntry} from '@/test/builders';
import {entryDaysAgo} from '@/test/entries';
import {phone} from '@/test/fakes/phone';
import {
  daysRead,
  launchWithPremium,
  openHistoryOf,
  sharedWords,
} from '@/test/history';
import {givenChild, setOwnedProduct} from '@/test/stored';
import {MINUTE, SECOND} from '@/test/time';

const SPREAD_OUT = [
  entryDaysAgo(40),
  entryDaysAgo(7),
  entryDaysAgo(6, {outcome: 'needsMoreTime'}),
  anEntry(),
];

async function openFreeReportOf(entries) {
  givenChild({entries});
  await launch();
  await openFromMenu('Progress report');
}

describe('the period', () => {
  it('is the last 7 days on the free tier', async () => {
    await openFreeReportOf(SPREAD_OUT);

    await tap('Share PDF');

    expect(phone.shared[0].name).toBe('progress-report-Ana-2027-01-07.pdf');
    expect(sharedWords()).toContain(
      'Ana January 1, 2027 – January 7, 2027 Completed 1 of 2',
    );
  });

  it('limits the days that are read', async () => {
    await openFreeReportOf(SPREAD_OUT);

    expect(daysRead()).toEqual(['2027-01-01', '2027-01-07']);
  });

  it('becomes 30 days after a purchase on the Paywall', async () => {
    await openFreeReportOf(SPREAD_OUT);

    await tap('30 days', 'radio');
    await tap('Subscribe');
    await wait(SECOND);

    expect(screen.getByText('67% of routines logged')).toBeOnTheScreen();
  });

  it('can be 90 days with premium, from History', async () => {
    await openHistoryOf(SPREAD_OUT);
    await tap('Progress report');

    await tap('90 days', 'radio');
    await tap('Share PDF');

    expect(sharedWords()).toContain(
      'October 10, 2026 – January 7, 2027 Completed 3 of 4',
    );
  });

  it('returns to 7 days when premium lapses', async () => {
    await launchWithPremium({entries: SPREAD_OUT});
    await openFromMenu('Progress report');
    await tap('90 days', 'radio');

    setOwnedProduct(null);
    await leaveAppFor(MINUTE);

    expect(screen.getByRole('radio', {name: '7 days'})).toBeChecked();
  });

  it('moves on when the app comes back the next day', async () => {
    await openFreeReportOf(SPREAD_OUT);

    await leaveAppFor(24 * 60 * MINUTE);
    await wait(SECOND);

    expect(
      screen.getByText('January 2, 2027 – January 8, 2027'),
    ).toBeOnTheScreen();
  });
});

describe('the PDF', () => {
  it('can be in Spanish while the app stays in English', async () => {
    await openFreeReportOf([anEntry()]);

    await tap('Español', 'radio');
    await tap('Share PDF');

    expect(sharedWords()).toContain('7 de enero de 2027 Completadas 1 de 1');
  });

  it('gives each routine’s shares, completed and independent', async () => {
    await openFreeReportOf([
      anEntry({routineName: 'Morning', help: 'independent'}),
      anEntry({routineName: 'Morning', help: 'verbal'}),
      anEntry({routineName: 'Morning', outcome: 'needsMoreTime'}),
    ]);

    await tap('Share PDF');

    expect(sharedWords()).toContain('Morning 67% 2 of 3 50% 1 of 2');
  });

  it('keeps markup in a label or a note as text', async () => {
    await openFreeReportOf([
      anEntry({steps: ['<b>Shoes', 'Park'], note: '<b>Calm</b>'}),
    ]);

    await tap('Share PDF');

    expect(sharedWords()).toContain(
      '&lt;b&gt;Shoes › Park &lt;b&gt;Calm&lt;/b&gt;',
    );
    expect(phone.shared[0].text).not.toMatch(/<b>(Shoes|Calm)/);
  });

  it('holds no other child’s data', async () => {
    givenChild({entries: [anEntry()]});
    givenChild({
      name: 'Ben',
      entries: [anEntry({routineName: 'Bus', note: 'Sleepy'})],
    });
    await launch();
    await openFromMenu('Progress report');

    await tap('Share PDF');

    expect(sharedWords()).toContain('Completed 1 of 1');
    expect(phone.shared[0].text).not.toMatch(/Ben|Bus|Sleepy/);
  });

  it('says so when nothing was logged', async () => {
    await openFreeReportOf([]);

    await tap('Share PDF');

    expect(sharedWords()).toContain('No routines were logged on these dates.');
  });

  it('cannot be shared while a day is unreadable', async () => {
    phone.failsToRead = key => key.endsWith('2027-01-01');

    await openFreeReportOf(SPREAD_OUT);

    expect(button('Share PDF')).toBeDisabled();
    expect(button('Retry')).toBeOnTheScreen();
  });

  it('replaces the last export in the cache', async () => {
    await openHistoryOf([anEntry()]);
    await tap('Export CSV');
    await tap('Progress report');

    await tap('Share PDF');

    expect([...phone.files.keys()]).toEqual([
      `${phone.container}/cache/exports/progress-report-Ana-2027-01-07.pdf`,
    ]);
  });
});
