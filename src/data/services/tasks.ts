import type { TaskRoute } from '@domain/eta';
import type { Reassignment, StatusChange, Task, TaskInput, TaskPatch } from '@domain/tasks';

import type { ApiClient } from '../apiClient';

export function postTask(api: ApiClient, data: TaskInput): Promise<Task> {
  return api.sendRequest({ data, method: 'post', url: '/tasks' });
}

export function patchTask(api: ApiClient, id: string, data: TaskPatch): Promise<Task> {
  return api.sendRequest({ data, method: 'patch', url: `/tasks/${id}` });
}

export function postTaskStatus(api: ApiClient, id: string, data: StatusChange): Promise<Task> {
  return api.sendRequest({ data, method: 'post', url: `/tasks/${id}/status` });
}

export function postReassignment(api: ApiClient, id: string, data: Reassignment): Promise<Task> {
  return api.sendRequest({ data, method: 'post', url: `/tasks/${id}/reassign` });
}

export function postTaskDismissal(api: ApiClient, id: string): Promise<Task> {
  return api.sendRequest({ method: 'post', url: `/tasks/${id}/dismiss` });
}

export function fetchTaskRoute(api: ApiClient, id: string): Promise<TaskRoute> {
  return api.sendRequest({ url: `/tasks/${id}/route` });
}
