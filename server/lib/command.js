/** Runs an entry point. A failure prints its message, not a stack, and exits non-zero. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    // Node reports a refused connection as an AggregateError with no message of its own.
    console.error(error.message || error.errors?.[0]?.message || error);
    process.exit(1);
  }
}

/** Calls `stop` once on Ctrl-C or SIGTERM, then exits. */
export function stopOnSignal(stop) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stop().then(() => process.exit(0))));
  }
}
