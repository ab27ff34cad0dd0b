import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { credentialsSchema } from '@/lib/domain/contact/account';

import type { Api } from '../../../http/api';
import { type Content, html } from '../../../pages/html';
import { show } from '../../../pages/page';
import { LINK_LASTS_MINUTES, SESSION_LASTS_MS } from '../sign-in';
import { COOKIE, HOME, note, type PagesContext, sentOwnForm, showStaleForm, signedInVisitor } from './visitor';

const TITLE = 'Forthway for operators';
const LINK_ENDED = note('That link has expired or was used. Ask for a new one.', 'warning');

export function showSignIn(reply: FastifyReply, status: number, message?: Content, typed = ''): FastifyReply {
  const body = html`${message}
    <form method="post" action="${HOME}/link" class="card stack">
      <label>
        Your firm’s e-mail address
        <input name="email" type="email" autocomplete="email" required value="${typed}" />
      </label>
      <button class="main">Send me a link</button>
    </form>`;
  return show(reply, { title: TITLE, subtitle: 'Sign in', body }, status);
}

export function registerSignInRoutes(api: Api, context: PagesContext): void {
  const { db, firms, signIn, mail, attempts } = context;
  const querystring = z.object({ code: z.string().default(''), job: z.guid().optional().catch(undefined) });
  const landing = (job?: string): string => (job ? `${HOME}/jobs/${job}` : HOME);

  const asked = z.object({ email: z.string().max(500).default('') });
  api.post(`${HOME}/link`, { schema: { hide: true, body: asked } }, async ({ body, ip }, reply) => {
    const { data: email, error } = credentialsSchema.shape.email.safeParse(body.email);
    if (error) return showSignIn(reply, 422, note(error.issues[0].message, 'danger'), body.email);
    await attempts.spend('requests_here', ip);
    await attempts.spend('mail', `operator ${email}`);
    for (const firm of firms.withEmail(email)) await mail.signInLink(db, firm);
    const sent = `If ${email} is a firm’s address, a link is on its way. It works once, for ${LINK_LASTS_MINUTES} minutes.`;
    return show(reply, { title: TITLE, subtitle: 'Check your e-mail', body: note(sent) });
  });

  // Mail scanners open links, so only the button uses one up.
  api.get(`${HOME}/sign-in`, { schema: { hide: true, querystring } }, async (request, reply) => {
    const { code, job } = request.query;
    const [visitor, firm] = await Promise.all([signedInVisitor(context, request), signIn.firmOf('link', code)]);
    if (visitor && (!firm || firm.id === visitor.firm.id)) return reply.redirect(landing(job), 303);
    if (!firm) return showSignIn(reply, 401, LINK_ENDED);
    const body = html`<form method="post"><button class="main">${job ? 'Open the job' : 'Sign in'}</button></form>
      <p class="small">This phone then stays signed in as ${firm.name}.</p>`;
    return show(reply, { title: firm.name, subtitle: TITLE, standIn: firm.standIn, body });
  });

  api.post(`${HOME}/sign-in`, { schema: { hide: true, querystring } }, async (request, reply) => {
    // Else a firm could sign a rival's browser in to its own page.
    if (request.headers['sec-fetch-site'] === 'cross-site') return showSignIn(reply, 403);
    const firm = await signIn.useUp('link', request.query.code);
    if (firm) {
      const secure = context.publicUrl().startsWith('https:');
      const options = { path: HOME, httpOnly: true, sameSite: 'lax', secure, maxAge: SESSION_LASTS_MS / 1000 } as const;
      reply.setCookie(COOKIE, await signIn.issue('session', firm), options);
    } else if (!(await signedInVisitor(context, request))) return showSignIn(reply, 401, LINK_ENDED);
    return reply.redirect(landing(request.query.job), 303);
  });

  const leaving = z.object({ token: z.string().default(''), everywhere: z.string().optional() });
  api.post(`${HOME}/sign-out`, { schema: { hide: true, body: leaving } }, async (request, reply) => {
    const visitor = await signedInVisitor(context, request);
    if (visitor && !sentOwnForm(visitor, request)) return showStaleForm(reply, visitor);
    if (visitor) {
      await (request.body.everywhere
        ? signIn.endAll(visitor.firm)
        : signIn.useUp('session', request.cookies[COOKIE] ?? ''));
      reply.clearCookie(COOKIE, { path: HOME });
    }
    return reply.redirect(HOME, 303);
  });
}
