import { TaskRunner } from '../../src/common/tasks/task-runner.service.js';

/** Makes a scheduled task run only through `runScheduledTask`, and never by wall-clock time. */
export function disableCronSchedules(app) {
  const taskRunner = app.get(TaskRunner);
  taskRunner.scheduleTask = (taskName, _cronPattern, handler) =>
    taskRunner.registerTask(taskName, handler);
}
