import { readFile, readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { CATALOG_FORMAT } from '../lib/catalogFormat.js';
import { readCsvTable } from '../lib/csvTable.js';
import { OperatorError } from '../lib/errors.js';

const MAX_FILE_MB = 10;
const TABLES = Object.keys(CATALOG_FORMAT);

const refused = (cause, line) => ({ rows: [], problems: [{ line, cause }], otherColumns: [] });

function describe({ path: [column, position], message }, values) {
  const value = values[column];
  const shown = value.length > 60 ? `${value.slice(0, 60)}…` : value;
  const item = position === undefined ? '' : 'has a name that';
  return [column, shown && JSON.stringify(shown), item, message].filter(Boolean).join(' ');
}

/** One file's good `rows`, each with its `line`, and its `problems`. */
export function parseCatalogFile(bytes, format) {
  const text = new TextDecoder().decode(bytes);
  const damagedLine = text.split('\n').findIndex((line) => /[\0\uFFFD]/.test(line)) + 1;
  if (damagedLine) return refused('the text is not UTF-8; save the file as "CSV UTF-8"', damagedLine);

  const { rows: textRows, problems, otherColumns } = readCsvTable(text, format);
  const rows = [];
  for (const { line, values } of textRows) {
    const { data, error } = format.schema.safeParse(values);
    if (data) rows.push({ line, ...data });
    else problems.push(...error.issues.map((issue) => ({ line, cause: describe(issue, values) })));
  }
  return { rows, problems, otherColumns };
}

async function readCatalogFile(file, format) {
  const { size } = await stat(file);
  if (size > MAX_FILE_MB * 1e6) return refused(`the file is larger than ${MAX_FILE_MB} MB`);
  return parseCatalogFile(await readFile(file), format);
}

async function readCatalogFiles(folder) {
  const names = await readdir(folder);
  const found = TABLES.flatMap((table) => names
    .filter((name) => name.toLowerCase() === `${table}.csv`)
    .map((name) => ({ table, name })));
  return Promise.all(found.map(async ({ table, name }) => (
    { table, name, ...await readCatalogFile(path.join(folder, name), CATALOG_FORMAT[table]) }
  )));
}

const notesOn = (files) => [
  ...TABLES.filter((table) => !files.some((file) => file.table === table))
    .map((table) => `${table}.csv: not in the folder`),
  ...files.filter(({ otherColumns }) => otherColumns.length > 0)
    .map(({ name, otherColumns }) => `${name}: columns ignored: ${otherColumns.join(', ')}`),
];

/** A folder's `rows` and `problems`, each with its `table` and `file`, and `notes` on the rest. */
export async function readCatalogFolder(folder) {
  const files = await readCatalogFiles(folder).catch((cause) => {
    if (!cause.syscall) throw cause;
    throw new OperatorError(
      `Can't read ${cause.path ?? folder} (${cause.code}); name a folder that holds molds.csv and plastics.csv.`,
      { cause },
    );
  });
  if (files.length === 0) throw new OperatorError(`${folder} holds neither molds.csv nor plastics.csv.`);

  const gather = (part) => files.flatMap((file) => (
    file[part].map((item) => ({ table: file.table, file: file.name, ...item }))
  ));
  return { rows: gather('rows'), problems: gather('problems'), notes: notesOn(files) };
}
