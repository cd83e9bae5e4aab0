import Papa from 'papaparse';

const HEADER_SEARCH_LINES = 50;

/** "Released On" and "released_on", or "Mid-Range" and "midrange", are the same label. */
export const labelKey = (label) => label.normalize('NFKC').toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

// Papa Parse leaves the quotes on a cell when a space follows the separator.
const tidy = (cell) => cell.normalize('NFC').replace(/\p{Cf}/gu, '').replace(/\s+/g, ' ')
  .replace(/^ "(.*)" ?$/, '$1')
  .trim();

/** The line that names the most required columns. A title would mislead a guess on many lines. */
function findHeader(lines, required) {
  const candidates = lines.slice(0, HEADER_SEARCH_LINES).map((text, index) => {
    const { data: [cells = []], meta: { delimiter } } = Papa.parse(text);
    const keys = cells.map(labelKey);
    const missing = required.filter((column) => !keys.includes(labelKey(column)));
    return { line: index + 1, labels: cells.map(tidy), keys, delimiter, missing };
  });
  return candidates.sort((a, b) => a.missing.length - b.missing.length)[0];
}

function headerFault({ keys, missing }, required, columns) {
  if (missing.length === required.length) return `found no header with the columns ${required.join(', ')}`;
  if (missing.length > 0) return `the header has no column for ${missing.join(', ')}`;
  const repeated = columns.filter((column) => (
    keys.indexOf(labelKey(column)) !== keys.lastIndexOf(labelKey(column))
  ));
  return repeated.length > 0 ? `the header has more than one column for ${repeated.join(', ')}` : null;
}

function readRecords(lines, header) {
  const records = [];
  let line = header.line + 1;
  Papa.parse(lines.slice(header.line).join('\n'), {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data, errors }) {
      records.push({ line, cells: data.map(tidy), hasBadQuotes: errors.length > 0 });
      // A quoted cell can span lines.
      line += data.join('').split('\n').length;
    },
  });
  const isHeader = (cells) => header.keys.every((key, index) => key === labelKey(cells[index] ?? ''));
  return records.filter(({ cells }) => cells.some(Boolean) && !isHeader(cells));
}

function recordFault({ cells, hasBadQuotes }, { keys, delimiter }, narrowest) {
  if (hasBadQuotes) return 'a quotation mark is misplaced or never closed';
  // Spare empty cells are harmless on every row. On only some, those rows' values have shifted.
  if (cells.length > Math.max(keys.length, narrowest) || cells.slice(keys.length).some(Boolean)) {
    return `${cells.length} values for ${keys.length} columns; put quotes around a value that holds ${JSON.stringify(delimiter)}`;
  }
  return null;
}

/**
 * Reads CSV text as spreadsheets and people save it. Gives `rows` of `{ line, values }` with tidy
 * text for every column, `problems` of `{ line, cause }`, and the header's `otherColumns`.
 */
export function readCsvTable(text, { required, optional = [] }) {
  const columns = [...required, ...optional];
  const lines = text.split(/\r*\n|\r/);
  const header = findHeader(lines, required);
  const fault = headerFault(header, required, columns);
  if (fault) return { rows: [], problems: [{ line: header.line, cause: fault }], otherColumns: [] };

  const positions = columns.map((column) => header.keys.indexOf(labelKey(column)));
  const valuesOf = (cells) => Object.fromEntries(
    columns.map((column, index) => [column, cells[positions[index]] ?? '']),
  );
  const records = readRecords(lines, header);
  const narrowest = records.reduce((width, { cells }) => Math.min(width, cells.length), Infinity);

  const rows = [];
  const problems = [];
  for (const record of records) {
    const cause = recordFault(record, header, narrowest);
    if (cause) problems.push({ line: record.line, cause });
    else rows.push({ line: record.line, values: valuesOf(record.cells) });
  }
  const otherColumns = header.labels.filter((label, index) => label && !positions.includes(index));
  return { rows, problems, otherColumns };
}
