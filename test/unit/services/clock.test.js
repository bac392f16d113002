import { createAdjustableClock } from '../../../dev/standIns/createAdjustableClock';
import { clock as deviceClock } from '../../../device/clock';

// 00:30 on 1 January in Europe/Zurich, the time zone that jest.config.js sets.
const NOW = '2026-12-31T23:30:00.000Z';

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

describe.each([
  ['createAdjustableClock', createAdjustableClock],
  ['device/clock', () => deviceClock],
])('Clock contract: %s', (name, createClock) => {
  test('getNow returns the current instant', () => {
    expect(createClock().getNow().toISOString()).toBe(NOW);
  });

  test('mutating a returned Date does not change the clock', () => {
    const clock = createClock();
    clock.getNow().setFullYear(2000);
    expect(clock.getNow().toISOString()).toBe(NOW);
  });

  test('getLocalDate uses the local time zone, not UTC', () => {
    expect(createClock().getLocalDate()).toBe('2027-01-01');
  });
});
