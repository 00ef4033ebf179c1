/** Makes `lock(name, task)`, which runs the tasks of one name one after another. */
export function createLock() {
  const lastTasks = new Map();

  return function lock(name, task) {
    const result = (lastTasks.get(name) ?? Promise.resolve()).then(task);
    lastTasks.set(
      name,
      result.catch(() => {}),
    );
    return result;
  };
}
