import escapeHtml from 'escape-html';

/** Markup that is safe as it stands. Anything else put into an `html` template is text, and is escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

export type Content = Html | string | false | null | undefined | Content[];

function markupOf(content: Content): string {
  if (Array.isArray(content)) return content.map(markupOf).join('');
  return content instanceof Html ? content.markup : escapeHtml(content || '');
}

export function html(strings: TemplateStringsArray, ...contents: Content[]): Html {
  return new Html(String.raw({ raw: strings }, ...contents.map(markupOf)));
}
