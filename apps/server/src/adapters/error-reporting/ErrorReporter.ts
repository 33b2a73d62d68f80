export type ErrorReporter = { reportError: (error: unknown) => void };
