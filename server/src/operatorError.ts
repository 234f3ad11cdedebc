/** A problem that whoever ran the command can fix. It is printed as a message, without a stack. */
export class OperatorError extends Error {}
