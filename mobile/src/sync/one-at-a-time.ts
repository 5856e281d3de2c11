type Runner = {
  /** Starts the work, or has it run once more if it is under way. Never rejects. */
  run: () => Promise<void>;
  idle: () => Promise<void>;
};

export function oneAtATime(work: () => Promise<void>): Runner {
  let running: Promise<void> | undefined;
  let isWanted = false;

  async function repeat(): Promise<void> {
    while (isWanted) {
      isWanted = false;
      await Promise.allSettled([Promise.resolve().then(work)]);
    }
    running = undefined;
  }

  return {
    run() {
      isWanted = true;
      return (running ??= repeat());
    },
    idle: async () => running,
  };
}
