// Keyed by patterns written in this folder, never by what an athlete typed.
const patterns = new Map<string, RegExp>();

function compiled(source: string): RegExp {
  const pattern = patterns.get(source) ?? new RegExp(source.replace(/\s*\n\s*/g, ''));
  patterns.set(source, pattern);
  return pattern;
}

/** A pattern that matches any of the alternatives as whole words. Line breaks only lay the list out. */
export function anyOf(alternatives: string): RegExp {
  return compiled(`\\b(?:${alternatives})\\b`);
}

/** As `anyOf`, at the start of the text. */
export const startsWith = (alternatives: string): RegExp => compiled(`^(?:${alternatives})\\b`);

/** As `anyOf`, at the end of the text. */
export const endsWith = (alternatives: string): RegExp => compiled(`\\b(?:${alternatives})$`);

/** The first name whose pattern is found. */
export function firstMatch<Name extends string>(
  text: string,
  patterns: Partial<Record<Name, RegExp>>,
): Name | undefined {
  return allMatches(text, patterns)[0];
}

export function allMatches<Name extends string>(
  text: string,
  patterns: Partial<Record<Name, RegExp>>,
): Name[] {
  return (Object.keys(patterns) as Name[]).filter((name) => patterns[name]?.test(text));
}

export const lastWords = (text: string, count: number): string => text.split(' ').slice(-count).join(' ');

export const NUMBER = '\\d+(?:\\.\\d+)?';

export const NEGATION =
  anyOf(`no|not|never|cant|dont|doesnt|isnt|wont|without|except|excluding|exclude|avoid|avoiding|
  skip|skipping|nothing|none|neither|nor|unable|apart from|other than|aside from|besides|minus|drop|remove|ditch|
  lose|scrap|cut out|take out|leave out|rid of|instead of|rather than|hate|dislike|sick of|tired of|bored of|0|
  cut the|stop|havent|lost|sold|despise|loathe|refuse|ban|nix|axe|omit|fed up with|steer clear|stay clear|keep clear|sooner \\w+ than|rather \\w+ than|enough of|enough with`);

/** What follows a thing that the athlete would rather be without: "planks bore me". */
export const DISLIKED =
  startsWith(`(?:(?!and )\\w+ ){0,2}(?:scare|intimidate|terrif(?:y|ie)|frighten|bore|annoy|wreck|ruin|irritate|freak)s? m[ey]|
  and (?:me|i) (?:dont|arent|are not|never)`);

/** A match, with the rest of its clause on either side. */
export interface Mention {
  text: string;
  /** `text` with what earlier readers took from it put back. */
  original: string;
  groups: (string | undefined)[];
  before: string;
  after: string;
}

const CLAUSE_BREAK =
  /(?:^| )(?:[,.]|(?<!(?:day|thing|all|week) )but|however|though|because|since|so(?= i\b))(?: |$)/;
const CONTEXT_LENGTH = 90;
const READ = '#';
// Holding on to these keeps their compiled code alive.
const globalForms = new WeakMap<RegExp, RegExp>();

/**
 * A normalised message that readers work through in turn. What one of them takes, the next cannot match,
 * so the "25 min" of "5 km in 25 min" is never also read as the length of a session.
 */
export class Wording {
  /** The message with what has been taken blanked out. */
  unread: string;

  constructor(readonly whole: string) {
    this.unread = whole;
  }

  has(pattern: RegExp): boolean {
    return pattern.test(this.unread);
  }

  /** Takes every match that `accepts` agrees to. */
  take(pattern: RegExp, accepts: (mention: Mention) => boolean = () => true): Mention[] {
    const taken: Mention[] = [];
    const everyMatch = globalForms.get(pattern) ?? new RegExp(pattern, 'g');
    globalForms.set(pattern, everyMatch);
    const matches: RegExpExecArray[] = [];
    for (let match; (match = everyMatch.exec(this.unread));) matches.push(match);
    for (const { 0: text, index, ...groups } of matches) {
      const end = index + text.length;
      const before = this.whole.slice(Math.max(0, index - CONTEXT_LENGTH), index).split(CLAUSE_BREAK);
      const after = this.whole.slice(end, end + CONTEXT_LENGTH).split(CLAUSE_BREAK);
      const mention = {
        text,
        original: this.whole.slice(index, end),
        groups: [groups[1], groups[2], groups[3], groups[4]],
        before: (before.at(-1) ?? '').trim(),
        after: (after[0] ?? '').trim(),
      };
      if (!accepts(mention)) continue;
      taken.push(mention);
      this.unread = this.unread.slice(0, index) + READ.repeat(text.length) + this.unread.slice(end);
    }
    return taken;
  }
}

export interface Cues<Stance> {
  before: (words: string) => Stance | undefined;
  after: (words: string) => Stance | undefined;
}

/** What is said about a list of things, by the words that lead to it and by those that follow. */
export interface Listing<Stance> extends Mention {
  led?: Stance;
  followed?: Stance;
}

/** Makes a reader of lists such as "monday , wednesday or friday", which share what is said about them. */
export function listReader<Stance>(
  item: string,
  cues: Cues<Stance>,
): (wording: Wording) => Listing<Stance>[] {
  const one = `\\b(?:${item})\\b`;
  const joint = '(?: (?:[,/]|and|or|nor|plus|a|an|the|my|some|on|in|also|any|all|anything|everything))* ';
  const list = new RegExp(`${one}(?:${joint}${one})*`);
  const anItem = new RegExp(one);

  return (wording) =>
    wording.take(list).flatMap((mention): Listing<Stance>[] => {
      // The words between two lists in one clause lead to the second if they can: "no monday only friday".
      const before = (mention.before.split(anItem).at(-1) ?? '').trim();
      const [untilNext = '', ...later] = mention.after.split(anItem);
      const after = (later.length > 0 ? untilNext.replace(LEAD_IN, '') : untilNext).trim();
      const led = cues.before(before);
      const followed = cues.after(after);

      // "no monday , friday is fine" is two statements that happen to meet at a comma.
      const comma = mention.text.lastIndexOf(' , ');
      if (comma < 0 || led === undefined || followed === undefined || led === followed) {
        return [{ ...mention, before, after, led, followed }];
      }
      return [
        { ...mention, text: mention.text.slice(0, comma), before, after: '', led },
        { ...mention, text: mention.text.slice(comma + 3), before: '', after, followed },
      ];
    });
}

const LEAD_IN = /\b(?:and|with|no|not|never|without|except|just|instead of)\b.*$/;
