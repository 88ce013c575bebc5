import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

const STYLE = `
  body { margin: 0; background: #f8f8f4; color: #14201a; font: 16px/1.55 system-ui, sans-serif }
  header { padding: 16px 20px; background: #0a2a18; color: #e3ae26; font-size: 20px; font-weight: 700 }
  main { max-width: 620px; margin: 0 auto; padding: 8px 20px 40px }
  h1 { line-height: 1.2 }
  label { display: block; margin: 16px 0; font-weight: 600 }
  input, .button { display: block; box-sizing: border-box; width: 100%; padding: 13px; border-radius: 12px; font: inherit }
  input { border: 1px solid #869089 }
  .button { border: 0; background: #e3ae26; color: #0a2a18; font-weight: 600; text-align: center; text-decoration: none }
  [role=alert] { padding: 12px; border-radius: 12px; background: #fde8e6; color: #b42318 }`;

/** A whole web page. `html` must have had all that is not ours escaped. */
export const pageHtml = (title: string, html: string): string => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Townbell</title>
<style>${STYLE}</style>
<header>Townbell</header>
<main><h1>${escapeHtml(title)}</h1>${html}</main>
</html>`;

export const HTML_TYPE = 'text/html; charset=utf-8';

/** Sends one of the server's few public web pages, with a browser's security headers. */
export function sendPage(reply: FastifyReply, title: string, html: string): FastifyReply {
  reply.helmet();
  return reply.type(HTML_TYPE).send(pageHtml(title, html));
}
