/** A fault that whoever runs the command can fix. The command prints its message, without a stack. */
export class OperatorError extends Error {}
