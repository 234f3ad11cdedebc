import Papa from 'papaparse';
import { IMPORT_LIMITS, OverLimit, UnusableFile } from '../limits';

export interface Row {
  /** The line of the file on which the row starts. */
  line: number;
  cells: string[];
}

export interface Table {
  /** In lower case, with words one space apart: `Weight (kg)` and `weight_kg` are both `weight kg`. */
  columns: string[];
  rows: Row[];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** Room for a title and a few empty rows above the header. */
const HEADER_WITHIN_LINES = 30;
const LONGEST_HEADER = 10_000;

const columnName = (cell: string): string =>
  cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_()"]+/g, ' ')
    .trim();

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new UnusableFile('The file is not UTF-8 text. If it is a CSV, save it again as "CSV UTF-8".');
  }
}

function readRows(text: string, delimiter: string, firstLine: number): Row[] {
  const rows: Row[] = [];
  let line = firstLine;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      if (errors.length > 0) throw new UnusableFile(`Line ${line} has a quotation mark that is not closed.`);
      if (line > IMPORT_LIMITS.csvLines) {
        throw new OverLimit(
          `A CSV file can have at most ${IMPORT_LIMITS.csvLines.toLocaleString('en-US')} lines.`,
        );
      }
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ line, cells });
      line += data.join('').split('\n').length;
    },
  });
  return rows;
}

/** The table that starts at the first line whose columns `isHeader` knows, whatever separates them. */
export function readTable(bytes: Buffer, isHeader: (columns: string[]) => boolean): Table | undefined {
  const text = decode(bytes);
  let offset = 0;
  for (const [index, line] of text.split('\n', HEADER_WITHIN_LINES).entries()) {
    offset += line.length + 1;
    for (const delimiter of DELIMITERS) {
      const [cells = []] = Papa.parse<string[]>(line.slice(0, LONGEST_HEADER), { delimiter }).data;
      const columns = cells.map(columnName);
      if (!isHeader(columns)) continue;
      const rows = readRows(text.slice(offset), delimiter, index + 2);
      // Exports that were pasted together repeat their header.
      return {
        columns,
        rows: rows.filter((row) => row.cells.some((cell, at) => cell !== cells[at]?.trim())),
      };
    }
  }
  return undefined;
}
