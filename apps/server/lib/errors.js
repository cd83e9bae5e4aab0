/** A failure whose message tells the operator what to do, so it is shown without a stack trace. */
export class OperatorError extends Error {}

/** Runs a command-line entry point, and exits with 1 if it fails. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    const report = error instanceof OperatorError ? error.message : error.stack;
    process.stderr.write(`${report}\n`, () => process.exit(1));
  }
}
