/** Runs a script on its command-line arguments. A failure prints its message and sets the exit code. */
export function runCommand(main: (...args: string[]) => Promise<void>): void {
  main(...process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
