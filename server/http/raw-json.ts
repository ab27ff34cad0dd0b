import { type Api, httpRefusal } from './api';

/** For a scope of its own: a signature covers the body's exact text, so nothing may parse it first. */
export function keepBodiesAsText(scope: Api): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, text, done) => done(null, text));
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw httpRefusal(400);
  }
}
