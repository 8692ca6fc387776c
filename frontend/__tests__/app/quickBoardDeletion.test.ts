import {slots} from '@/services/storage/slots';
import {
  alert,
  answerAlert,
  leaveAppFor,
  openFromMenu,
  restart,
  tap,
} from '@/test/app';
import {CHILD_ID} from '@/test/builders';
import {phone} from '@/test/fakes/phone';
import {
  firstLabel,
  givenRules,
  launchAndSettle,
  pendingRequests,
  settle,
} from '@/test/schedules';
import {stored} from '@/test/stored';
import {MINUTE} from '@/test/time';

const RULES = slots.schedules(CHILD_ID);

async function askToDelete(name) {
  givenRules([{time: '10:05'}, {days: [1, 3], time: '07:30'}]);
  await launchAndSettle();
  await openFromMenu('Quick Boards');
  await tap(`Options for ${name}`);
  await tap('Delete');
}

it('says which schedules go with a Quick Board', async () => {
  await askToDelete('Morning');

  expect(alert().message).toContain(
    'These 2 schedules go with it:\nMon, Wed · 7:30 AM\nEvery day · 10:05 AM',
  );
});

it('leaves no notification or ghost board', async () => {
  await askToDelete('Morning');

  await answerAlert('Delete');
  await tap('Back');
  await leaveAppFor(10 * MINUTE);

  expect(pendingRequests()).toEqual([]);
  expect(firstLabel()).toBe('Shoes');
});

it('keeps the schedules of other Quick Boards', async () => {
  await askToDelete('Bedtime');

  await answerAlert('Delete');

  expect(stored(RULES)).toHaveLength(2);
});

it('deletes nothing on Cancel', async () => {
  await askToDelete('Morning');

  await answerAlert('Cancel');

  expect(stored(slots.quickBoards(CHILD_ID))).toHaveLength(2);
  expect(stored(RULES)).toHaveLength(2);
});

it('keeps the schedules when the Quick Board could not be deleted', async () => {
  await askToDelete('Morning');
  phone.failsToWrite = key => key === slots.quickBoards(CHILD_ID).key;

  await answerAlert('Delete');

  expect(alert().title).toBe('That didn’t work');
  expect(stored(RULES)).toHaveLength(2);
});

it('finishes at the next launch a deletion that stopped halfway', async () => {
  await askToDelete('Morning');
  phone.failsToWrite = key => key === RULES.key;
  await answerAlert('Delete');

  phone.failsToWrite = () => false;
  await restart();
  await settle();

  expect(stored(RULES)).toEqual([]);
  expect(pendingRequests()).toEqual([]);
});
