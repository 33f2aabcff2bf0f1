/** Ends a command with the cause of its failure, and no stack trace. */
export function exitWith({ name, message, code, syscall }: NodeJS.ErrnoException): never {
  const unreachable = name === 'AggregateError' || syscall === 'connect';
  console.error(unreachable ? `Cannot reach PostgreSQL at DATABASE_URL (${code}).` : message);
  process.exit(1);
}
