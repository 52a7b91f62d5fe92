import { parse } from 'papaparse';

/** Returns the text of the last shared file. The fake printer's PDF holds its HTML. */
export function readSharedText(context) {
  return Buffer.from(context.platform.sharing.sharedFiles.at(-1).bytes).toString();
}

function stripTags(markup) {
  return markup
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the cell texts of the first table under `heading`, without its column headings. */
export function readPrintedTable(documentHtml, heading) {
  const [, sectionHtml] = documentHtml.split(new RegExp(`<h[23]>${heading}</h[23]>`));
  if (sectionHtml === undefined) return [];

  const tableHtml = sectionHtml.split('</table>')[0].replace(/<thead>.*<\/thead>/s, '');
  return tableHtml
    .match(/<tr.*?<\/tr>/gs)
    .map((row) => row.match(/<t[hd].*?<\/t[hd]>/gs).map(stripTags));
}

export function parseCsvRows(csvText, delimiter = ',') {
  return parse(csvText, { header: true, delimiter, skipEmptyLines: true }).data;
}
