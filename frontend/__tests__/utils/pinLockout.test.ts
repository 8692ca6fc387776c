import {NO_PIN_ATTEMPTS} from '@/constants/defaults';
import {MINUTE, NOW} from '@/test/time';
import {blockedSeconds, recordWrongPin} from '@/utils/pinLockout';

const now = NOW.getTime();

function afterWrongPins(count) {
  return Array.from({length: count}).reduce(
    attempts => recordWrongPin(attempts, now),
    NO_PIN_ATTEMPTS,
  );
}

it.each([
  [4, 0],
  [5, 60],
])('blocks %i wrong PINs for %i seconds', (count, seconds) => {
  expect(blockedSeconds(afterWrongPins(count), now)).toBe(seconds);
});

it('does not stretch a block when the clock is set back', () => {
  expect(blockedSeconds(afterWrongPins(5), now - 60 * MINUTE)).toBe(0);
});
