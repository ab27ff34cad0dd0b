/** A fault in how the server was set up. Its message is all that whoever runs it needs, so no stack is shown. */
export class SetupError extends Error {}
