/** A failure that the operator can fix. Entry points print its message without a stack trace. */
export class OperatorError extends Error {}

/** Runs the main function of a process, and exits with status 1 if it fails. */
export async function runEntryPoint(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}
