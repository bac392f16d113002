/**
 * Encrypted storage for values that must stay out of Storage and out of backups.
 *
 * @typedef {object} Secrets
 * @property {() => Promise<string | null>} getMailPassword Resolves null when none is stored.
 * @property {(value: string) => Promise<void>} setMailPassword
 * @property {() => Promise<void>} deleteMailPassword Does nothing when none is stored.
 */

export {};
