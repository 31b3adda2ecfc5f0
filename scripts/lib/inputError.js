/** A problem that the person at the keyboard can put right, so it is printed without a stack. */
export class InputError extends Error {}
