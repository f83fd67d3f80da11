import { buildErrorReply, ReplyError } from './replies';
import type { Route, ServerReply, ServerRequest } from './types';

function matchPath(pathTemplate: string, path: string) {
  const pattern = pathTemplate
    .replaceAll('.', '\\.')
    .replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(path);
  return match && { ...match.groups };
}

/** Runs the first route that matches `request`. */
export function routeRequest(
  routes: Route[],
  request: ServerRequest,
): ServerReply {
  for (const route of routes) {
    const params =
      route.method === request.method &&
      matchPath(route.pathTemplate, request.path);
    if (!params) {
      continue;
    }
    try {
      return route.handle({ ...request, params });
    } catch (error) {
      if (error instanceof ReplyError) {
        return error.reply;
      }
      throw error;
    }
  }
  return buildErrorReply(404, 'not_found');
}

/** The headers and body text that a client receives for `reply`. */
export function serializeReply({ status, body, headers = {} }: ServerReply) {
  if (body === undefined || headers['content-type']) {
    return { status, headers, text: String(body ?? '') };
  }
  return {
    status,
    headers: { ...headers, 'content-type': 'application/json' },
    text: JSON.stringify(body),
  };
}
