/** Prints the lines that a command makes from its arguments, or its error alone. */
export function runCommand(command: (args: string[]) => string[]): void {
  try {
    console.log(command(process.argv.slice(2)).join('\n'));
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
