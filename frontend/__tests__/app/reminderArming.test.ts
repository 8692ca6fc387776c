import {slots} from '@/services/storage/slots';
import {launch, leaveAppFor, openFromMenu, restart, tap} from '@/test/app';
import {CHILD_ID} from '@/test/builders';
import {scheduler} from '@/test/fakes/notifications';
import {phone} from '@/test/fakes/phone';
import {
  firstLabel,
  givenRules,
  launchAndSettle,
  pendingRequests,
  pendingWeeklyTimes,
  settle,
} from '@/test/schedules';
import {MINUTE} from '@/test/time';

describe('a pending reminder', () => {
  beforeEach(async () => {
    givenRules([{days: [1], time: '07:30'}]);
    await launchAndSettle();
    scheduler.accepted = [];
  });

  it('is left alone when the app returns to the foreground', async () => {
    await leaveAppFor(MINUTE);
    await settle();

    expect(scheduler.accepted).toEqual([]);
  });

  it('is set again at launch, under the same id', async () => {
    const [{identifier}] = pendingRequests();

    await restart();
    await settle();

    expect(scheduler.accepted).toEqual([identifier]);
  });

  it('is set again in a new time zone', async () => {
    phone.timeZone = 'America/Chicago';

    await leaveAppFor(MINUTE);

    expect(scheduler.accepted).toHaveLength(1);
  });

  it('is reworded in a new language', async () => {
    await openFromMenu('Settings');
    await tap(/Language/);

    await tap('Español', 'radio');

    expect(pendingRequests()[0].content.title).toBe('Es hora de una rutina');
  });

  it('outlives a launch at which its rule cannot be read', async () => {
    phone.failsToRead = key => key === slots.schedules(CHILD_ID).key;

    await restart();
    await settle();

    expect(pendingWeeklyTimes()).toEqual(['2 7:30']);
  });

  it('has its Android channel, although no prompt was ever shown', () => {
    const [{trigger}] = pendingRequests();

    expect(phone.notificationChannels).toContain(trigger.channelId);
  });
});

it('shows the board of one of 30 children before any rule is read', async () => {
  for (let child = 0; child < 30; child++) givenRules([{}]);
  const frames = jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockReturnValue(0);

  await launch();
  frames.mockRestore();

  expect(firstLabel()).toBe('Shoes');
  expect(phone.reads.filter(key => key.startsWith('schedules:'))).toEqual([]);
});
