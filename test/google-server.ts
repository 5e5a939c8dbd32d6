import { createHash } from 'node:crypto';

import { addDays } from '@/planner/day/day';

import { RemoteAccount } from './remote-account';

const SCOPES = [
  'openid',
  'https://www.googleapis.com/auth/tasks',
  'https://www.googleapis.com/auth/calendar.readonly',
];

// The parameters and writable fields in Google's discovery documents that this stand-in honours.
// Anything else is answered with a 400.
const PAGING = ['maxResults', 'pageToken', 'fields'];
const PARAMETERS = {
  lists: PAGING,
  tasks: [...PAGING, 'showCompleted', 'showHidden', 'showDeleted', 'updatedMin'],
  events: [...PAGING, 'singleEvents', 'timeMin', 'timeMax', 'maxAttendees'],
};
const WRITABLE = ['title', 'notes', 'due', 'status', 'completed'];

const iso = (instant) => new Date(instant).toISOString();
const ok = (body) => ({ status: 200, body });

export function googleError(status, reason = 'backendError', message = reason) {
  return { status, body: { error: { code: status, message, errors: [{ reason }] } } };
}

function taskResource(task) {
  return {
    id: task.id,
    title: task.title,
    updated: iso(task.updatedAt),
    status: task.done ? 'completed' : 'needsAction',
    ...(task.notes && { notes: task.notes }),
    ...(task.due && { due: `${task.due}T00:00:00.000Z` }),
    ...(task.done && { completed: iso(task.doneAt), hidden: true }),
    ...(task.deleted && { deleted: true }),
    ...(task.parentId && { parent: task.parentId }),
    position: String(1e9 + task.rank).padStart(20, '0'),
    ...task.raw,
  };
}

function eventResource({ id, title, location, time, raw }) {
  return {
    id,
    status: 'confirmed',
    ...(title && { summary: title }),
    ...(location && { location }),
    start: time.allDay ? { date: time.first } : { dateTime: iso(time.start) },
    end: time.allDay ? { date: addDays(time.last, 1) } : { dateTime: iso(time.end) },
    ...raw,
  };
}

/** Leaves out what a `fields` parameter did not ask for. */
function masked(resource, fields) {
  const asked = fields?.match(/\w+/g);
  return Object.fromEntries(
    Object.entries(resource).filter(([name]) => !asked || asked.includes(name)),
  );
}

function changesIn(body) {
  return {
    ...('title' in body && { title: body.title }),
    ...('notes' in body && { notes: body.notes }),
    ...('due' in body && { due: body.due?.slice(0, 10) ?? null }),
    ...('status' in body && { done: body.status === 'completed' }),
  };
}

/** Google's sign-in, Tasks and Calendar at the HTTP level, with no network under it. */
export class GoogleServer {
  account = new RemoteAccount();
  user = { sub: '1001', email: 'planner@example.com' };
  grantedScopes = SCOPES;
  /** Pages hold at most this many, whatever was asked for. */
  pageLimit = 100;
  requests = [];
  /** Stands between a request and its answer, to delay, replace or lose it. */
  intercept = (request, answer) => answer();
  accessTokens = new Set();
  refreshTokens = new Set();
  private challenge;

  /** The user consents, and this is where Google then sends the browser. */
  consent(authUrl) {
    const query = new URL(authUrl).searchParams;
    this.challenge = query.get('code_challenge');
    const answer = new URLSearchParams({ code: 'the-code', state: query.get('state') });
    return `${query.get('redirect_uri')}?${answer}`;
  }

  issue(tokens) {
    const token = this.account.newId('token');
    tokens.add(token);
    return token;
  }

  revoke() {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  writes() {
    return this.requests.filter(
      ({ method, url }) => method !== 'GET' && url.host.startsWith('tasks'),
    );
  }

  async handle({ method, url, authorization, body }) {
    const request = { method, url: new URL(url), authorization, body };
    this.requests.push(request);
    const reply = await this.intercept(request, () => this.answer(request));
    const text = typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body);
    return { status: reply.status, text: text ?? '' };
  }

  fetch = async (url, { method = 'GET', headers = {}, body, signal } = {}) => {
    if (signal?.aborted) throw new Error('Aborted');
    const { status, text } = await this.handle({
      method,
      url,
      authorization: headers.Authorization,
      body,
    });
    return {
      status,
      headers: new Map(),
      text: async () => text,
      json: async () => JSON.parse(text),
    };
  };

  private answer(request) {
    const { host, pathname } = request.url;
    if (host === 'oauth2.googleapis.com') return this.token(new URLSearchParams(request.body));
    if (!this.accessTokens.has(request.authorization?.replace('Bearer ', ''))) {
      return googleError(401, 'authError');
    }
    const path = pathname.split('/').slice(3).map(decodeURIComponent);
    if (host === 'tasks.googleapis.com' && pathname.startsWith('/tasks/v1/')) {
      return this.tasks(request, path);
    }
    if (host === 'www.googleapis.com' && pathname.startsWith('/calendar/v3/')) {
      return this.calendar(request, path);
    }
    throw new Error(`No stand-in for ${request.url}`);
  }

  private token(form) {
    const refused = { status: 400, body: { error: 'invalid_grant' } };
    if (form.get('grant_type') === 'refresh_token') {
      if (!this.refreshTokens.has(form.get('refresh_token'))) return refused;
      return ok({ access_token: this.issue(this.accessTokens), expires_in: 3599 });
    }
    const proof = createHash('sha256').update(form.get('code_verifier')).digest('base64url');
    if (form.get('code') !== 'the-code' || proof !== this.challenge) return refused;
    return ok({
      access_token: this.issue(this.accessTokens),
      refresh_token: this.issue(this.refreshTokens),
      id_token: `e30.${Buffer.from(JSON.stringify(this.user)).toString('base64url')}.signature`,
      scope: this.grantedScopes.join(' '),
      expires_in: 3599,
    });
  }

  private page({ url: { searchParams: query } }, allowed, items, toResource) {
    if ([...query.keys()].some((name) => !allowed.includes(name)))
      return googleError(400, 'invalid');
    const start = Number(query.get('pageToken'));
    const end = start + Math.min(Number(query.get('maxResults') ?? 20), this.pageLimit);
    const shown = items
      .slice(start, end)
      .map((item) => masked(toResource(item), query.get('fields')));
    return ok({
      ...(items.length > 0 && { items: shown }),
      ...(end < items.length && { nextPageToken: String(end) }),
    });
  }

  private tasks(request, path) {
    const { account } = this;
    if (path.join('/') === 'users/@me/lists') {
      const lists = [...account.lists.values()];
      return this.page(request, PARAMETERS.lists, lists, ({ id, name }) => ({ id, title: name }));
    }
    const [, listId, , id] = path;
    const task = account.tasks.get(id);
    if (!account.lists.has(listId) || (id && task?.listId !== listId)) {
      return googleError(404, 'notFound');
    }
    const body = JSON.parse(request.body ?? '{}');
    if (Object.keys(body).some((field) => !WRITABLE.includes(field))) {
      return googleError(400, 'invalid');
    }
    const query = request.url.searchParams;
    const shows = (flag, byDefault = 'false') => (query.get(flag) ?? byDefault) === 'true';
    switch (`${request.method} ${id ? 'one' : 'list'}`) {
      case 'GET list': {
        const since = query.has('updatedMin') ? Date.parse(query.get('updatedMin')) : 0;
        const showsDone = shows('showCompleted', 'true') && shows('showHidden');
        const showsDeleted = shows('showDeleted');
        const listed = [...account.tasks.values()].filter(
          ({ listId: owner, done, deleted, updatedAt }) =>
            owner === listId &&
            updatedAt >= since &&
            (!done || showsDone) &&
            (!deleted || showsDeleted),
        );
        return this.page(request, PARAMETERS.tasks, listed, taskResource);
      }
      case 'POST list': {
        const parent = query.has('parent') && { parentId: query.get('parent') };
        const created = account.addTask(listId, { ...changesIn(body), ...parent });
        return ok(taskResource(account.moveToTop(created.id)));
      }
      case 'GET one':
        return ok(taskResource(task));
      case 'PATCH one':
        return ok(taskResource(account.edit(id, changesIn(body))));
      case 'DELETE one':
        account.remove(id);
        return { status: 204 };
      default:
        return googleError(405, 'invalid');
    }
  }

  private calendar(request, path) {
    const { account } = this;
    if (path.join('/') === 'users/me/calendarList') {
      return this.page(request, PARAMETERS.lists, [...account.calendars.values()], (calendar) => ({
        id: calendar.id,
        summary: calendar.name,
        backgroundColor: calendar.color,
        ...(calendar.selected !== false && { selected: true }),
      }));
    }
    if (!account.calendars.has(path[1])) return googleError(404, 'notFound');
    const query = request.url.searchParams;
    if (query.get('singleEvents') !== 'true') return googleError(400, 'invalid');
    const [from, to] = ['timeMin', 'timeMax'].map((name) => Date.parse(query.get(name)));
    const events = account.eventsBetween(path[1], from, to);
    return this.page(request, PARAMETERS.events, events, eventResource);
  }
}
