import { type Html, html } from '../pages/html';
import type { Words } from './mailer';

/** A mail's content, from which its plain and its HTML form are both made. */
export interface Letter {
  subject: string;
  title: string;
  opening: string[];
  link?: { label: string; url: string };
  rows?: [label: string, value: string][];
  closing?: string[];
}

// Mail apps drop style sheets and fetch no fonts.
const CELL = 'padding:8px 0;border-top:1px solid #dadfdf;vertical-align:top;';
const BUTTON = 'display:block;padding:12px;border-radius:12px;background:#0b5563;color:#fff;text-align:center;';

function markupOf({ subject, title, opening, link, rows = [], closing = [] }: Letter): Html {
  const cells = rows.map(
    ([label, value]) =>
      html`<tr>
        <td style="${CELL}padding-right:12px;color:#55616b;width:38%">${label}</td>
        <td style="${CELL}">${value.split('\n').map((line) => html`<div>${line}</div>`)}</td>
      </tr>`,
  );
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="margin:0;padding:12px;background:#f4f5f3;color:#14212b;font:16px/1.4 system-ui,Arial,sans-serif">
        <div style="max-width:480px;margin:auto;padding:16px;border-radius:16px;background:#fff;overflow-wrap:anywhere">
          <b style="color:#0b5563">Forthway</b>
          <h1 style="margin:4px 0 12px;font-size:22px">${title}</h1>
          ${opening.map((text) => html`<p>${text}</p>`)}
          ${
            link &&
            html`<p>
              <a href="${link.url}" style="${BUTTON}text-decoration:none"><b>${link.label}</b></a>
            </p>`
          }
          <table role="presentation" style="width:100%;border-collapse:collapse">
            ${cells}
          </table>
          ${closing.map((text) => html`<p style="color:#55616b;font-size:14px">${text}</p>`)}
        </div>
      </body>
    </html>`;
}

export function wordsOf(letter: Letter): Words {
  const { subject, opening, link, rows = [], closing = [] } = letter;
  const table = rows.map(([label, value]) => `${label}: ${value.replaceAll('\n', '\n  ')}`).join('\n');
  const paragraphs = [...opening, link && `${link.label}:\n${link.url}`, table, ...closing];
  return { subject, text: paragraphs.filter(Boolean).join('\n\n'), html: markupOf(letter).markup };
}
