/** Runs a command-line entry point. A failure prints one line and sets exit code 1. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: Error & { shortMessage?: string }) => {
    console.error(error.shortMessage ?? error.message);
    process.exit(1);
  });
}
