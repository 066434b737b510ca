import { ACCOUNT_TASKS } from './features/accounts/account-tasks.ts';
import { APPLICATION_TASKS } from './features/applications/application-tasks.ts';
import { FILE_TASKS } from './features/files/file-tasks.ts';
import { JOB_ALERT_TASKS } from './features/job-alerts/job-alert-tasks.ts';
import { MODERATION_TASKS } from './features/moderation/moderation-tasks.ts';
import { NOTIFICATION_TASKS } from './features/notifications/notification-tasks.ts';
import { INDEX_COMPANY_OFFERS_TASK } from './features/offer-search/index-offers.ts';
import { OFFER_TASKS } from './features/offers/offer-tasks.ts';
import { PROFILE_VIEW_TASKS } from './features/profile-views/profile-view-tasks.ts';
import { QUALIFICATION_TASKS } from './features/qualifications/qualification-tasks.ts';
import { SIGN_IN_TASKS } from './features/sign-in/sign-in-tasks.ts';
import { RATE_LIMIT_TASKS } from './http/rate-limit-tasks.ts';
import type { Task } from './jobs/task.ts';

export const TASKS: Task[] = [
  ...ACCOUNT_TASKS,
  ...APPLICATION_TASKS,
  ...FILE_TASKS,
  INDEX_COMPANY_OFFERS_TASK,
  ...JOB_ALERT_TASKS,
  ...MODERATION_TASKS,
  ...NOTIFICATION_TASKS,
  ...OFFER_TASKS,
  ...PROFILE_VIEW_TASKS,
  ...QUALIFICATION_TASKS,
  ...RATE_LIMIT_TASKS,
  ...SIGN_IN_TASKS,
];
