import { describe, expect, test } from 'vitest';

import { CATALOG_FORMAT } from '../../lib/catalogFormat.js';
import { parseCatalogFile } from '../../services/import.read.service.js';
import { MOLD_HEADER, sampleText } from '../support.js';

const clean = sampleText('molds.csv');
const semicolons = clean.replaceAll(',', ';').replace(/(\d)\.5/g, '$1,5');
const [header] = clean.split('\n');

const parse = (text, table = 'molds') => parseCatalogFile(Buffer.from(text), CATALOG_FORMAT[table]);
const withoutLines = ({ rows }) => rows.map((row) => ({ ...row, line: null }));
const eachLine = (change) => clean.trim().split('\n').map((line) => change(line.split(','))).join('\n');
const heronWith = (values) => {
  const row = { brand: 'Alder', name: 'Heron', type: 'distance', speed: 12, glide: 5, turn: -1, fade: 3, ...values };
  return parse([Object.keys(row), Object.values(row)].map((cells) => cells.join('\t')).join('\n'));
};

test('a clean file gives its values', () => {
  const { rows, problems } = parse(clean);
  expect(problems).toEqual([]);
  expect(rows.map(Object.values)).toEqual([
    [2, 'Alder', 'Heron', 'distance', 12, 5, -1, 3, ['Pro', 'Lite'], '2023-05-21'],
    [3, 'Alder', 'Wren', 'midrange', 4, 4, 0, 3, ['Lite'], '2019-11-30'],
    [4, 'Alder', 'Wren+', 'midrange', 5, 4, -0.5, 1.5, [], null],
    [5, 'Alder', "Keeper's Owl", 'putter', 2, 0, 0, 4, ['Pro'], '2020-02-29'],
    [6, 'Björk Discs', 'Älg', 'fairway', 6.5, 5, -2.5, 1, ['400'], '2021-07-14'],
    [7, 'Björk Discs', 'PX-3', 'putter', 3, 3, 0.5, 0, [], null],
  ]);
});

describe('a file as maintainers save it reads like the clean one', () => {
  test.each(Object.entries({
    'a byte-order mark': `\uFEFF${clean}`,
    CRLF: clean.replaceAll('\n', '\r\n'),
    'mixed line endings': clean.replace('\n', '\r\n').replace('30\n', '30\r'),
    'semicolons with decimal commas': semicolons,
    'quoted decimal commas': clean.replace(/(-?\d)\.5/g, '"$1,5"'),
    tabs: clean.replaceAll(',', '\t'),
    'other case and spacing in the header': clean.replace(header, 'BRAND, Name ,Type,Speed,Glide,Turn,Fade,Plastics,Released On'),
    'other case and spacing in values': clean.replaceAll(',', ' , ').replace('putter', 'PUTTER').replace('|', ' | ').replace('k D', 'k\u00A0 D'),
    'quotes after a space': eachLine((cells) => cells.map((cell) => `"${cell}"`).join(', ')),
    'empty rows': `\n${clean.replaceAll('\n', '\n\n,,,,,,,,\n  \n')}`,
    'a title above the header': `Molds by brand, name, and type\n\n${semicolons}`,
    'a separator hint': `sep=;\n${semicolons}`,
    'the header again further down': clean.replace('Björk', `${header}\nBjörk`),
    'a spare separator after every row': clean.replace(/(?<!released_on)\n/g, ',\n'),
    'empty last cells left off': clean.replaceAll(',,\n', '\n'),
    'other columns, in another order': eachLine((cells) => ['note', ...cells.reverse()].join(',')),
    'typographic minus signs': clean.replace(',-1', ',−1').replace(',-2', ',–2'),
    'typographic apostrophes and hyphens': clean.replace("'", '’').replace('PX-3', 'PX–3'),
    'decomposed accents': clean.normalize('NFD'),
    "makers' words for types": clean.replace('midrange', 'Mid-Range').replace('distance', 'Distance Driver')
      .replace('fairway', 'Fairway Drivers').replace('putter', 'Putt & Approach'),
  }))('%s', (_, text) => {
    const parsed = parse(text);
    expect(parsed.problems).toEqual([]);
    expect(withoutLines(parsed)).toEqual(withoutLines(parse(clean)));
  });

  test('families in words', () => {
    const plastics = sampleText('plastics.csv');
    expect(parse(plastics.replace('premium_durable', 'Premium Durable'), 'plastics')).toEqual(parse(plastics, 'plastics'));
  });

  test.each([
    '2024/3/25', '25/03/2024', '3/25/2024', '25.03.2024', '25-Mar-2024', 'March 25th, 2024', '2024-03-25 00:00:00',
  ])('the date %s', (date) => {
    expect(heronWith({ released_on: date }).rows[0].released_on).toBe('2024-03-25');
  });
});

describe('a problem names its line and cause', () => {
  test.each([
    [{ speed: 16 }, 'speed "16" is not from 1 to 15'],
    [{ turn: 3 }, 'turn "3" is not from -5 to 2'],
    [{ glide: 4.3 }, 'glide "4.3" is not in steps of 0.5'],
    [{ speed: '1e1' }, 'speed "1e1" is not a number'],
    [{ fade: '' }, 'fade is empty'],
    [{ name: ' ' }, 'name is empty'],
    [{ name: 'x'.repeat(41) }, 'is longer than 40 characters'],
    [{ name: '#NAME?' }, "is a spreadsheet's error"],
    [{ name: 'He\u001Bron' }, 'holds a damaged character'],
    [{ type: 'Driver' }, 'type "Driver" is not one of putter, midrange, fairway, distance'],
    [{ plastics: 'Pro, Lite' }, 'must be joined by "|"'],
    [{ plastics: `Pro|${'x'.repeat(31)}` }, 'has a name that is longer than 30 characters'],
    [{ released_on: '03/04/2024' }, 'released_on "03/04/2024" is ambiguous; write 2024-03-04 or 2024-04-03'],
    [{ released_on: '2023-02-29' }, 'is not a full date'],
    [{ released_on: '3/25/24' }, 'is not a full date'],
  ])('%j', (values, cause) => {
    const { rows, problems } = heronWith(values);
    expect(rows).toEqual([]);
    expect(problems).toEqual([{ line: 2, cause: expect.stringContaining(cause) }]);
  });

  test.each([
    ['Windows-1252', Buffer.from(clean, 'latin1'), 6, 'not UTF-8'],
    ['UTF-16', Buffer.from(clean, 'utf16le'), 1, 'not UTF-8'],
    ['an empty file', '', 1, 'found no header'],
    ['a missing column', `Title\n${clean.replace('turn', 'hss')}`, 2, 'no column for turn'],
    ['a repeated column', clean.replace('plastics', 'Speed'), 1, 'more than one column for speed'],
    ['an unclosed quote', clean.replace('Wren+', '"Wren+'), 4, 'quotation mark'],
    ['a bare decimal comma', clean.replace('1.5', '1,5'), 4, '10 values for 9 columns'],
    ['one that spills into plastics', `${header}\nAlder,Wren,midrange,4,4,0,1,5`, 2, 'part of a number'],
    ['a row below a cell of two lines', `Title\n${MOLD_HEADER},note\nA,B,putter,2,3,0,1,"x\ny"\n\nA,C,putter,0,3,0,1,`, 6, 'speed'],
  ])('%s', (_, text, line, cause) => {
    expect(parse(text).problems).toEqual([{ line, cause: expect.stringContaining(cause) }]);
  });
});
