import { escape } from 'html-escaper';

/** Markup that is safe to put in a page as it is. */
export interface Markup {
  readonly markup: string;
}

type Content = Markup | string | number | null | undefined | false | readonly Content[];

function written(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (typeof content !== 'object') return escape(String(content));
  return 'markup' in content ? content.markup : content.map(written).join('');
}

/** A template tag that escapes all that is put into it, except markup that it made itself. */
export function markup(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return { markup: parts.map((part, index) => part + written(contents[index])).join('') };
}
