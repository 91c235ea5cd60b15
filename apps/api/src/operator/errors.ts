/** Something that the operator can mend. It is shown without a stack trace. */
export class CommandError extends Error {}

/** The command's usage is printed under it. */
export class UsageError extends CommandError {}
