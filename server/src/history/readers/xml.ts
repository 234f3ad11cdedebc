import { SaxesParser } from 'saxes';
import { IMPORT_LIMITS, OverLimit, UnusableFile } from '../limits';

/** Names come without their namespace prefix. */
export interface XmlHandlers {
  open(name: string, attributes: Record<string, string>, parent: string | undefined): void;
  close(name: string, text: string, parent: string | undefined): void;
}

export function readXml(bytes: Buffer, handlers: XmlHandlers): void {
  const parser = new SaxesParser({ xmlns: false });
  const path: string[] = [];
  let text = '';
  const collect = (more: string): void => void (text += more);
  parser.on('text', collect);
  parser.on('cdata', collect);
  parser.on('opentag', (tag) => {
    if (path.length >= IMPORT_LIMITS.xmlDepth) {
      throw new OverLimit(`The XML is nested more than ${IMPORT_LIMITS.xmlDepth} deep.`);
    }
    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    handlers.open(name, tag.attributes, path.at(-1));
    path.push(name);
    text = '';
  });
  parser.on('closetag', () => {
    handlers.close(path.pop() ?? '', text, path.at(-1));
    text = '';
  });
  parser.on('error', (error) => {
    const cause = error.message.replace(/^\d+:\d+: /, '').slice(0, 100);
    throw new UnusableFile(`The file is damaged or cut short at line ${parser.line}: ${cause}`);
  });
  const declared = /^\s*<\?xml[^>]* encoding=["'](iso-8859-1|windows-1252)/i.exec(
    bytes.toString('latin1', 0, 200),
  );
  // Strava's archive puts spaces before the declaration of a TCX file.
  parser.write(new TextDecoder(declared?.[1]).decode(bytes).trimStart()).close();
}

/** NaN where the text is missing or is no number. */
export function xmlNumber(text: string | undefined): number {
  return text?.trim() ? Number(text) : NaN;
}

const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:?\d\d)?$/;

/** Epoch milliseconds, or NaN. GPX and TCX times with no zone are UTC. */
export function xmlTime(text: string | undefined): number {
  const [, date, time, zone = 'Z'] = ISO_TIME.exec(text?.trim() ?? '') ?? [];
  return date ? Date.parse(`${date}T${time}${zone}`) : NaN;
}

/** Minutes east of UTC. Zero says nothing about where the athlete was, so it counts as unknown. */
export function xmlOffset(text: string): number | undefined {
  const [, sign, hours, minutes] = /([+-])(\d\d):?(\d\d)\s*$/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) || undefined;
}
