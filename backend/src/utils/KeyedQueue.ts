/** Runs tasks with the same key in submission order, and tasks with different keys concurrently. */
export class KeyedQueue {
  private readonly lastTaskByKey = new Map<string, Promise<unknown>>();

  runTask<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTaskByKey.get(key)?.then(task, task) ?? task();
    this.lastTaskByKey.set(key, result);
    const releaseKey = () => {
      if (this.lastTaskByKey.get(key) === result) this.lastTaskByKey.delete(key);
    };
    result.then(releaseKey, releaseKey);
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled(this.lastTaskByKey.values());
  }
}
