import {escape} from 'html-escaper';

import {PALETTES} from '@/constants/palette';
import type {Language} from '@/types/language';

export type Markup = {markup: string};

type Content = Markup | string | number | false | Content[];
type Page = {language: Language; title: string; styles: string; body: Markup};

export const PAGE_MARGIN_PT = 36;

/** Paper is white, whatever the app's theme. */
export const INKS = PALETTES.light;

const BASE_STYLES = `
  @page { margin: ${PAGE_MARGIN_PT}pt; }
  * { box-sizing: border-box; margin: 0; }
  body {
    color: ${INKS.ink};
    font: 13px/1.35 -apple-system, Roboto, Inter, Helvetica, Arial, sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
`;

function render(content: Content): string {
  if (content === false) return '';
  if (Array.isArray(content)) return content.map(render).join('');
  return typeof content === 'object' ? content.markup : escape(String(content));
}

/** A template whose values stay text, unless they came from `html` too. */
export function html(
  parts: TemplateStringsArray,
  ...values: Content[]
): Markup {
  return {markup: String.raw({raw: parts}, ...values.map(render))};
}

export function htmlDocument({language, title, styles, body}: Page): string {
  const styleSheet = {markup: `<style>${BASE_STYLES}${styles}</style>`};
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleSheet}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
