/**
 * Persistent key-value storage for strings. Each method rejects when the device cannot read or write.
 *
 * @typedef {object} Storage
 * @property {(key: string) => Promise<string | null>} getItem Resolves null for an unknown `key`.
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem Does nothing for an unknown `key`.
 */

export {};
