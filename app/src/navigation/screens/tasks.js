import { can } from '@admissions/rules';
import { TaskFormScreen } from '../../scenes/Tasks/TaskFormScreen';
import { TaskScreen } from '../../scenes/Tasks/TaskScreen';
import { TasksScreen } from '../../scenes/Tasks/TasksScreen';

export const taskScreens = [
  { name: 'Tasks', component: TasksScreen, path: 'tasks', allow: (user) => can(user, 'counsel') || can(user, 'view_tasks') },
  { name: 'Task', component: TaskScreen, path: 'tasks/:id', allow: 'read_tasks' },
  { name: 'TaskForm', component: TaskFormScreen, path: 'task-form', allow: 'work_leads' },
];
