// scripts/content-security-policy.mjs lets the browser build reach these hosts and no others.

export const OAUTH = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

export type GoogleApi = { name: string; root: string; scope: string };

export const TASKS_API: GoogleApi = {
  name: 'Google Tasks',
  root: 'https://tasks.googleapis.com/tasks/v1/',
  scope: 'https://www.googleapis.com/auth/tasks',
};

export const CALENDAR_API: GoogleApi = {
  name: 'Google Calendar',
  root: 'https://www.googleapis.com/calendar/v3/',
  scope: 'https://www.googleapis.com/auth/calendar.readonly',
};

export const TIMEOUT = 30_000;

export const UNREACHABLE = 'Google could not be reached. The next sync tries again.';

/** Google's error when a Workspace administrator has blocked the client. */
export const ADMIN_POLICY = 'admin_policy_enforced';
