/** Injection tokens for what an entry point hands in. */
export const CLOCK = Symbol('Clock');
export const LOG = Symbol('Log');
export const MAILER = Symbol('Mailer');
