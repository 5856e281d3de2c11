/** What the server sends to its child process. */
export type Order = {
  module: string;
  input: unknown;
  maxMegabytes: number;
  parentPid: number;
};

/** What the child sends back. */
export type Reply<Output> = { output: Output } | { error: Error };
