/** A failure that the person who ran a command can fix. It is printed without a stack trace. */
export class OperatorError extends Error {}
