/**
 * Wraps a task so that it never overlaps itself. Calls made while it runs share one further run,
 * and every call ends when no run is left.
 */
export function oneAtATime(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let wanted = false;

  async function run(): Promise<void> {
    try {
      // A call from within the task's first lines must already find it running.
      await Promise.resolve();
      while (wanted) {
        wanted = false;
        await task();
      }
    } finally {
      running = null;
    }
  }

  return () => {
    wanted = true;
    return (running ??= run());
  };
}
