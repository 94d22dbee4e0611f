import Papa from 'papaparse';

import { countOf, sortedBy } from '@/domain/lists';
import { accept, type Reading, refuse } from '@/domain/reading';

import { type Column, columnHeaded, factsUnder } from './columns';
import { factsIn, isContact, isDetail } from './details';
import { guestNamed, type PastedGuest, type PastedList } from './entry';
import { isName, splitName, withoutMarker } from './names';

type Row = string[];
type Grid = { delimiter: string; rows: Row[]; brokenRow?: Row };
type Header = { grid: Grid; index: number; columns: Column[] };

const DELIMITERS = ['\t', ';', ',', '|'];
const MOST_TITLE_ROWS = 12;

function gridOf(text: string, delimiter: string): Grid {
  // A space before a quoted cell would hide its opening quote.
  const tight = text.replaceAll(`${delimiter} "`, `${delimiter}"`).replace(/^ "/gm, '"');
  const { data, errors } = Papa.parse<Row>(tight, { delimiter, newline: '\n' });
  const rows = data.map((row) =>
    row.map((cell) =>
      cell
        .trim()
        .replace(/^'(?=[+\d])/, '')
        .replace(/^="(.*)"$/, '$1'),
    ),
  );
  return {
    delimiter,
    rows: rows.filter((row) => /[\p{L}\d]/u.test(row.join(''))),
    brokenRow: rows[errors[0]?.row ?? -1],
  };
}

function oneLine(text: string, lineBreak = ' '): string {
  return text
    .replace(/,?\s*\n\s*/g, lineBreak)
    .replace(/\s+/g, ' ')
    .trim();
}

function rowText(row: Row): string {
  return oneLine(row.filter(Boolean).join(', '));
}

function isWide(row: Row): boolean {
  return countOf(row, Boolean) > 1;
}

function headersIn(grid: Grid): Header[] {
  return grid.rows.slice(0, MOST_TITLE_ROWS).flatMap((row, index) => {
    const columns = isWide(row) ? row.map((cell) => columnHeaded(oneLine(cell))) : [];
    return columns.some(({ role }) => role === 'name') ? [{ grid, index, columns }] : [];
  });
}

function knownHeadings({ columns }: Header): number {
  return countOf(columns, ({ heading, role }) => heading && role !== 'other');
}

function guestUnder(columns: Column[], row: Row): PastedGuest | undefined {
  const nameAt = ['name', 'surname'].map((wanted) =>
    columns.findIndex(({ role }) => role === wanted),
  );
  const { name, remarks } = splitName(
    withoutMarker(oneLine(nameAt.map((at) => row[at] ?? '').join(' '))),
  );
  const repeatsHeader = columns.every(({ heading }, at) => heading === row[at]);
  if (!isName(name) || repeatsHeader) return undefined;
  const facts = row.flatMap((cell, at) => {
    const isRowNumber = at === 0 && !columns[at]?.heading && !withoutMarker(cell);
    return nameAt.includes(at) || isRowNumber
      ? []
      : factsUnder(columns[at] ?? columnHeaded(''), oneLine(cell, ', '));
  });
  return guestNamed(name, [...remarks.flatMap(factsIn), ...facts]);
}

/** Without headings the name comes first, and each other cell is known by what it holds. */
function guestInBareRow(row: Row): PastedGuest | undefined {
  const cells = row
    .slice(Math.max(0, row.findIndex(withoutMarker)))
    .map((cell) => oneLine(cell, ', '));
  const [first = '', second = '', third = ''] = cells;
  const hasSurname =
    /^\S+ \p{Lu}\S+$/u.test(`${first} ${second}`) && !isDetail(second) && !isContact(third);
  const { name, remarks } = splitName(withoutMarker(hasSurname ? `${first} ${second}` : first));
  return isName(name)
    ? guestNamed(name, [...remarks, ...cells.slice(hasSurname ? 2 : 1)].flatMap(factsIn))
    : undefined;
}

function listFrom(
  grid: Grid,
  firstRow: number,
  guestIn: (row: Row) => PastedGuest | undefined,
): Reading<PastedList> {
  if (grid.brokenRow) {
    return refuse(
      `A quotation mark is out of place near “${rowText(grid.brokenRow).slice(0, 40)}”. Close it or take it out.`,
    );
  }
  const list: PastedList = { guests: [], skipped: [] };
  grid.rows.forEach((row, index) => {
    const guest = index >= firstRow && guestIn(row);
    if (guest) list.guests.push(guest);
    else if (withoutMarker(rowText(row))) list.skipped.push(rowText(row));
  });
  return accept(list);
}

function readUnderHeader({ grid, index, columns }: Header): Reading<PastedList> {
  const overfull = grid.rows
    .slice(index + 1)
    .find((row) => row.slice(columns.length).some(Boolean) && guestUnder(columns, row));
  if (overfull && grid.delimiter !== '\t') {
    return refuse(
      `“${rowText(overfull).slice(0, 40)}” has more cells than there are headings. Put quotation marks round any cell with “${grid.delimiter}” in it.`,
    );
  }
  return listFrom(grid, index + 1, (row) => guestUnder(columns, row));
}

/** Tabs come from a spreadsheet. With commas, it takes even rows that hold more than names. */
function isBareTable({ delimiter, rows }: Grid): boolean {
  const split = rows.filter((row) => row.length > 1);
  // Only quoting keeps the delimiter inside a cell, as in a column of "Smith, Ava".
  if (countOf(rows, ([first]) => first?.includes(delimiter)) > 1) return true;
  if (split.length < 2) return false;
  if (delimiter === '\t') return split.some((row) => countOf(row, withoutMarker) > 1);
  const detailed = countOf(split, (row) =>
    row.slice(1).some((cell) => isDetail(splitName(cell).name)),
  );
  return (
    split.every(
      (row) => row.length === split[0]?.length && splitName(row[0] ?? '').remarks.length === 0,
    ) && detailed * 2 > split.length
  );
}

/** "Smith, Ava" on every line could as well be two children, or a child and a parent. */
function isListOfPairs({ rows }: Grid): boolean {
  const named = rows.filter(([first = '']) => isName(withoutMarker(first)));
  return (
    named.length > 2 &&
    named.every(
      (row) =>
        row.length === 2 &&
        isWide(row) &&
        !row.some((cell) => isDetail(cell) || / (?:and|&) /.test(cell)),
    )
  );
}

/** Reads spreadsheet rows. Gives nothing when the text is not a table. */
export function readTable(text: string): Reading<PastedList> | undefined {
  const grids = DELIMITERS.filter((mark) => text.includes(mark)).map((mark) => gridOf(text, mark));
  const [header] = sortedBy(grids.flatMap(headersIn), (found) => -knownHeadings(found));
  if (header) return readUnderHeader(header);

  const bare = grids.find(isBareTable);
  if (bare) return listFrom(bare, 0, guestInBareRow);
  if (!grids.some(isListOfPairs)) return undefined;
  return refuse(
    'Each line could be one child or two. Put one child on each line, or add headings on top, such as “Surname, First name” or “Child, Parent”.',
  );
}
