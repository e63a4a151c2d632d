type SerialExecutor = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Return a function that runs async tasks one at a time, in call order, also after a failure. */
export function createSerialExecutor(): SerialExecutor {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
