/** Runs the tasks of one key in their order of arrival, and different keys concurrently. */
export class SerialQueue<Key> {
  private readonly lastTasks = new Map<Key, Promise<void>>();

  constructor(private readonly onError: (error: unknown) => void) {}

  enqueue(key: Key, runTask: () => Promise<void>): void {
    const task = (this.lastTasks.get(key) ?? Promise.resolve())
      .then(runTask)
      .catch(this.onError)
      .finally(() => {
        if (this.lastTasks.get(key) === task) this.lastTasks.delete(key);
      });
    this.lastTasks.set(key, task);
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.lastTasks.values());
  }
}
