/** Runs jobs one at a time, in the order given. A failed job does not stop the next. */
export function createQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>) => {
    const result = tail.then(job);
    tail = result.catch(() => undefined);
    return result;
  };
}
