/** Runs `work` once no other holds the same name; in a browser, across tabs. */
export type Lock = <Result>(
  name: string,
  work: () => Promise<Result>,
) => Promise<Result>;
