import { formatLongDate } from '@/lib/dates/formatDates';
import { PALETTES } from '@/lib/design/colors';
import { renderSprigSvg } from '@/lib/design/sprig';
import type { CalendarDate } from '@/lib/types/common';
import type { Plan } from '@/lib/types/plan';

import { html, type HtmlValue } from './html';
import { joinDetails, renderDetail } from './printElements';
import { PRINT_STYLES } from './printStyles';

const SPRIG_SIZE = 40;

/** Blocks every script and every request, in the printing web view and in a desktop browser. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

export type PrintContext = { plan: Plan; today: CalendarDate; languageTag: string };

type PrintDocument = {
  title: string;
  subtitle: string;
  typeSize: 'regular' | 'large';
  content: HtmlValue;
};

function describePerson({ plan, languageTag }: PrintContext): string {
  if (plan.planningAhead) return joinDetails([plan.deceasedName, 'Planned ahead']);
  const deathText = plan.dateOfDeath && `Died ${formatLongDate(plan.dateOfDeath, languageTag)}`;
  return joinDetails([plan.deceasedName, deathText]);
}

/** Returns a self-contained HTML document with the app's letterhead above `content`. */
export function renderPrintDocument(
  context: PrintContext,
  { title, subtitle, typeSize, content }: PrintDocument,
): string {
  const styleElement = { markup: `<style>${PRINT_STYLES}</style>` };
  const sprig = { markup: renderSprigSvg(PALETTES.light.primary, SPRIG_SIZE) };
  const dateText = `As of ${formatLongDate(context.today, context.languageTag)}`;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body class="${typeSize}">
        <header>
          <div class="brand">${sprig} Rosemary</div>
          <h1>${title}</h1>
          <div>${describePerson(context)}</div>
          ${renderDetail(joinDetails([subtitle, dateText]))}
        </header>
        <main>${content}</main>
      </body>
    </html>`.markup;
}
