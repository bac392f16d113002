export const BILLING_ANSWERS = ['success', 'cancel', 'error', 'slow', 'stall'];
export const SLOW_ANSWER_DELAY_MS = 20_000;

/**
 * Creates a Billing without a store. `setAnswer` selects the outcome of the calls that follow:
 * `success` (default), `cancel` (the user dismisses the store's dialog), `error` (rejects), `slow`
 * (succeeds after SLOW_ANSWER_DELAY_MS) or `stall` (never settles).
 *
 * @param {{ isOwned?: boolean }} [options] `isOwned`: the store account already owns premium.
 */
export function createLocalBilling({ isOwned = false } = {}) {
  let ownsPremium = isOwned;
  let currentAnswer = 'success';

  async function requestAnswer() {
    const answer = currentAnswer;
    if (answer === 'error') throw new Error('Simulated store failure');
    if (answer === 'stall') await new Promise(() => {});
    if (answer === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_ANSWER_DELAY_MS));
    return answer;
  }

  return {
    async purchase() {
      if ((await requestAnswer()) !== 'cancel') ownsPremium = true;
      return ownsPremium;
    },
    async restore() {
      return (await requestAnswer()) !== 'cancel' && ownsPremium;
    },
    async isPremium() {
      await requestAnswer();
      return ownsPremium;
    },
    setAnswer(answer) {
      if (!BILLING_ANSWERS.includes(answer)) {
        throw new RangeError(`answer must be one of ${BILLING_ANSWERS.join(', ')}; got ${answer}`);
      }
      currentAnswer = answer;
    },
  };
}
