import { quote } from './text';

/** A row that cannot be read. It is reported by its line, and the other rows are imported. */
export class BadRow extends Error {}

type DecimalMark = '.' | ',';

const NOTHING = /^(|[-–—]|n\/a|na|null|none|nan)$/i;
const GROUPED = { '.': /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, ',': /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/ };
/** `1,250` is one and a quarter in Paris and over a thousand in London. */
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** The decimal mark that a file's numbers show, if they show just one. */
export function decimalMarkOf(cells: string[]): DecimalMark | undefined {
  const marks = new Set(
    cells.map((cell) => (EITHER_WAY.test(cell) ? undefined : /([.,])\d+$/.exec(cell)?.[1])),
  );
  if (marks.has('.') === marks.has(',')) return undefined;
  return marks.has('.') ? '.' : ',';
}

/** `55 kg` as its figure and its unit. */
export function splitUnit(cell: string): [figure: string, unit?: string] {
  const [, figure, unit] = /^(.*\d) ?([a-z]+)$/i.exec(cell) ?? [];
  return figure ? [figure, unit] : [cell];
}

/** Undefined for an empty cell and for zero, which is how Strong writes "none". */
export function readNumber(cell: string, what: string, mark: DecimalMark | undefined): number | undefined {
  if (NOTHING.test(cell)) return undefined;
  let text = cell.normalize('NFKC').replace(/(?<=\d)[\s'’](?=\d{3}(\D|$))/g, '');
  if (!mark && EITHER_WAY.test(text) && text.includes(',')) {
    throw new BadRow(
      `The ${what} ${quote(cell)} could be ${text.replace(',', '.')} or ${text.replace(',', '')}.`,
    );
  }
  if (GROUPED[mark ?? '.'].test(text)) text = text.replaceAll(mark === ',' ? '.' : ',', '');
  text = text.replace(',', '.');
  if (!/^\+?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(text)) {
    throw new BadRow(`The ${what} ${quote(cell)} is not a number of zero or more.`);
  }
  return Number(text) || undefined;
}

const SPELT_DURATION =
  /^(?:(\d+) ?d[a-z]* ?)?(?:(\d+) ?h[a-z]* ?)?(?:(\d+) ?m[a-z]* ?)?(?:(\d+) ?s[a-z]*)?$/i;

/** Seconds, from `1h 44m`, `38min`, `20:00`, `0:10:30` or a number of seconds. */
export function readSeconds(cell: string, what: string, mark: DecimalMark | undefined): number | undefined {
  if (/^\d+(:[0-5]\d){1,2}$/.test(cell)) {
    return cell.split(':').reduce((total, part) => total * 60 + Number(part), 0) || undefined;
  }
  const spelt = SPELT_DURATION.exec(cell);
  if (!spelt) return Math.round(readNumber(cell, what, mark) ?? 0) || undefined;
  return (
    [86_400, 3_600, 60, 1].reduce((total, unit, at) => total + unit * Number(spelt[at + 1] ?? 0), 0) ||
    undefined
  );
}
