/** A collection's text was read, but is not valid. It is copied aside before anything replaces it. */
export class DamagedError extends Error {}

/** The store was written by a newer version of the app, so nothing may be written to it. */
export class NewerStoreError extends Error {}

/** A read or a write has not answered in time. It may yet. */
export class NoAnswerError extends Error {}
