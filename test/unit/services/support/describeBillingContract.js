/**
 * Declares the tests that every Billing must pass.
 *
 * @param {string} name
 * @param {(store: { isOwned: boolean, answer: 'success' | 'cancel' | 'error' }) => object} createBilling
 *   Returns a Billing, or a promise of one, whose store is in the given state.
 */
export function describeBillingContract(name, createBilling) {
  describe(`Billing contract: ${name}`, () => {
    test.each([true, false])('isPremium reports the ownership %s', async (isOwned) => {
      const billing = await createBilling({ isOwned, answer: 'success' });
      await expect(billing.isPremium()).resolves.toBe(isOwned);
    });

    test.each([true, false])('restore reports the ownership %s', async (isOwned) => {
      const billing = await createBilling({ isOwned, answer: 'success' });
      await expect(billing.restore()).resolves.toBe(isOwned);
    });

    test('a completed purchase grants premium', async () => {
      const billing = await createBilling({ isOwned: false, answer: 'success' });
      await expect(billing.purchase()).resolves.toBe(true);
      await expect(billing.isPremium()).resolves.toBe(true);
    });

    test('purchase resolves true when premium is already owned', async () => {
      const billing = await createBilling({ isOwned: true, answer: 'success' });
      await expect(billing.purchase()).resolves.toBe(true);
    });

    test('a cancelled purchase grants nothing', async () => {
      const billing = await createBilling({ isOwned: false, answer: 'cancel' });
      await expect(billing.purchase()).resolves.toBe(false);
      await expect(billing.isPremium()).resolves.toBe(false);
    });

    test.each(['purchase', 'restore', 'isPremium'])(
      '%s rejects on a store error',
      async (method) => {
        const billing = await createBilling({ isOwned: true, answer: 'error' });
        await expect(billing[method]()).rejects.toThrow();
      },
    );
  });
}
