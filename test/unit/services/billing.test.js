import { createLocalBilling, SLOW_ANSWER_DELAY_MS } from '../../../dev/standIns/createLocalBilling';
import { describeBillingContract } from './support/describeBillingContract';

function createBilling({ isOwned, answer }) {
  const billing = createLocalBilling({ isOwned });
  billing.setAnswer(answer);
  return billing;
}

describeBillingContract('createLocalBilling', createBilling);

describe('createLocalBilling', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('a slow purchase succeeds only after the delay', async () => {
    const onResolved = jest.fn();
    createBilling({ answer: 'slow' }).purchase().then(onResolved);
    await jest.advanceTimersByTimeAsync(SLOW_ANSWER_DELAY_MS - 1);
    expect(onResolved).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResolved).toHaveBeenCalledWith(true);
  });

  test('a stalled purchase never settles', async () => {
    const onSettled = jest.fn();
    createBilling({ answer: 'stall' }).purchase().finally(onSettled);
    await jest.runAllTimersAsync();
    expect(onSettled).not.toHaveBeenCalled();
  });

  test('setAnswer throws on an unknown answer', () => {
    expect(() => createLocalBilling().setAnswer('unknown')).toThrow(RangeError);
  });
});
