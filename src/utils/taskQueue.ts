/** Returns a function that runs `task` after every earlier task has settled. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function enqueueTask<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
