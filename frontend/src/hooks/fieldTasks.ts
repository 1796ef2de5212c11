const tasksByControl = new WeakMap<object, Promise<unknown>>();

/** Delays the submission of `control`'s form until `task`, which sets a field's value, has ended. */
export function trackFieldTask<T>(control: object, task: Promise<T>): Promise<T> {
  tasksByControl.set(control, Promise.allSettled([tasksByControl.get(control), task]));
  return task;
}

export async function waitForFieldTasks(control: object): Promise<void> {
  await tasksByControl.get(control);
}
