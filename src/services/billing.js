/**
 * Sells premium, a single non-consumable product. Each method rejects when the store is unreachable
 * or refuses. No method has a timeout, so a call can settle late or never.
 *
 * @typedef {object} Billing
 * @property {() => Promise<boolean>} purchase True when premium is bought or already owned, false
 *   when the user cancels.
 * @property {() => Promise<boolean>} restore True when the store account owns premium, false when it
 *   does not or the user cancels.
 * @property {() => Promise<boolean>} isPremium Whether the store account owns premium. Shows no
 *   dialog.
 */

export {};
