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

/** As `anyOf`, with nothing else in the text. */
export const exactly = (alternatives: string): RegExp => compiled(`^(?:${alternatives})$`);

export type Rewrite = [RegExp, string | ((match: string, ...groups: string[]) => string)];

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

/** A match, with the rest of its clause on either side. */
export interface Mention {
  text: string;
  /** `text` with what earlier readers took from it put back. */
  original: string;
  groups: (string | undefined)[];
  /** Where it starts in the message. */
  index: number;
  before: string;
  after: string;
  /** The clause that comes after its own. */
  next: string;
}

const CLAUSE_BREAK =
  compiled(`(?:(?:^| )(?:[,.]|(?<!(?:(?:any|every|all) ?days?|thing|\\ball|all week|anywhere|any ?time|whenever) )but|however|though|because|cos|coz|since|
  otherwise|whereas|(?<!\\b(?:is|are|am|im|was|feel|feels|feeling|or|not|still|been|get|its) )so(?! (?:much|far|many|long|sore|stiff|tight|tired|heavy|hard|easy|bad|dead|achy)\\b)))+(?: |$)`);
const CONTEXT_LENGTH = 120;
const READ = '#';
// Holding on to these keeps their compiled code alive.
const globalForms = new WeakMap<RegExp, RegExp>();

export const clausesOf = (text: string): string[] => text.split(CLAUSE_BREAK).filter(Boolean);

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

  /** Every match in what is unread. */
  find(pattern: RegExp): Mention[] {
    const everyMatch = globalForms.get(pattern) ?? new RegExp(pattern, 'g');
    globalForms.set(pattern, everyMatch);
    const mentions: Mention[] = [];
    for (let match; (match = everyMatch.exec(this.unread));) {
      const { 0: text, index } = match;
      const end = index + text.length;
      const before = this.whole.slice(Math.max(0, index - CONTEXT_LENGTH), index).split(CLAUSE_BREAK);
      const [after = '', next = ''] = this.whole.slice(end, end + CONTEXT_LENGTH).split(CLAUSE_BREAK);
      mentions.push({
        text,
        original: this.whole.slice(index, end),
        groups: match.slice(1),
        index,
        before: (before.at(-1) ?? '').trim(),
        after: after.trim(),
        next: next.trim(),
      });
    }
    return mentions;
  }

  /** Takes every match that `accepts` agrees to. */
  take(pattern: RegExp, accepts: (mention: Mention) => boolean = () => true): Mention[] {
    const taken = this.find(pattern).filter(accepts);
    for (const { text, index } of taken)
      this.unread =
        this.unread.slice(0, index) + READ.repeat(text.length) + this.unread.slice(index + text.length);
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

// Dictated or hurried messages run their thoughts together, so a thought also ends where the next plainly begins.
const NEW_SUBJECT = compiled(
  `(?<!\\b(?:that|if|when|which|where|what|all|can|could|should|do|days?|evenings?|mornings?|nights?|times?|thing|anything|nothing|wish|think|way|as|^and)) (?=(?:i|im|ive|id|we)\\b(?! mean)|my \\w+ (?:is|are|go|goes)\\b)`,
);
const ANOTHER_THING = compiled(
  `^.*(?:(?<!^(?:i|we) (?:(?!hate|love|want)\\w+ )?#*)#|(?:mon|tues|wednes|thurs|fri|satur|sun)day|weekend)(?= |$)(?! ?(?:or|nor|but|bar|on|with|for|at|in|using|from|to|of|every|is|are)\\b)`,
);
const ABOUT_ANOTHER_THING = compiled(
  `^(?:(?:i|im|ive) (?:\\w+ )?(?:dont|cant|only|have|got|hate|love|want)|ive|no|nothing|without|not on)\\b(?: [a-z]+){0,4} #|^(?:i|im|ive) #{12}`,
);

/** The words before and after a mention that are about it, and not about something that another reader took. */
function ownWords({ index, text, before, after }: Mention, unread: string): [before: string, after: string] {
  // "… and Thursdays I am away" begins with the mention.
  const beginsThought = /\band$/.test(before) && /^(?:i|im|ive|we)\b/.test(after);
  const thought = beginsThought ? '' : (before.split(NEW_SUBJECT).at(-1) ?? '');
  const lead = unread.slice(0, index).trimEnd();
  const spoken = ANOTHER_THING.exec(lead.slice(lead.length - thought.length))?.[0] ?? '';
  const [rest = ''] = after.split(NEW_SUBJECT);
  const start = index + text.length + 1;
  const isElsewhere = ABOUT_ANOTHER_THING.test(unread.slice(start, start + rest.length));
  return [thought.slice(spoken.length).trim(), isElsewhere ? '' : rest];
}

const TRAILS_A_LIST = /^(?:please|in|again|plan|program|workout|session|day)\b/;
const LEAD_IN = /\b(?:and|with|no(?! (?:good|go)\b)|not|never|without|except|just|instead of)\b.*$/;

/** Makes a reader of lists such as "monday , wednesday or friday", which share what is said about them. */
export function listReader<Stance>(
  item: string,
  cues: Cues<Stance>,
): (wording: Wording) => Listing<Stance>[] {
  const one = `\\b(?:${item})\\b`;
  const joint =
    '(?: (?:[,/]|and|or|nor|plus|a|an|the|my|some|on|in|also|any|other|all|anything|everything|maybe|probably|sometimes|i mean))* ';
  const list = new RegExp(`${one}(?:${joint}${one})*`);
  const anItem = new RegExp(one);

  return (wording) => {
    const { unread } = wording;
    return wording.take(list).flatMap((whole): Listing<Stance>[] => {
      // "no monday , i mean tuesday" says of the second what was said of the first.
      const mention = { ...whole, text: whole.text.replace(/^.* i mean /, '') };
      const [ownBefore, ownAfter] = ownWords(whole, unread);
      // The words between two lists in one clause lead to the second if they can: "no monday only friday".
      const before = (ownBefore.split(anItem).at(-1) ?? '').trim();
      const [untilNext = '', ...later] = ownAfter.split(anItem);
      const after = (later.length > 0 ? untilNext.replace(LEAD_IN, '') : untilNext).trim();
      // "Them" in the next clause is whatever that clause names, if it names anything.
      const nextAt = wording.whole.indexOf(whole.next, whole.index + whole.text.length + whole.after.length);
      const namesItsOwn =
        anItem.test(whole.next) ||
        /# .*\b(?:them|those|it)\b/.test(unread.slice(nextAt, nextAt + whole.next.length));
      const next = later.length > 0 || namesItsOwn ? '' : whole.next;
      const led = cues.before(before);
      const followed = cues.after(after);

      // "no monday , friday is fine" is two statements that happen to meet at a comma.
      const comma = mention.text.lastIndexOf(' , ');
      const isOneList = comma < 0 || / n?or /.test(mention.text.slice(comma)) || TRAILS_A_LIST.test(after);
      // So is "monday to saturday , sunday i rest", where the list was whole before the comma.
      const wasWhole =
        / (?:to|and|\/) [^,]*$/.test(mention.text.slice(0, comma)) && /^(?:i|im|is)\b/.test(after);
      const areAtOdds = led !== undefined && followed !== undefined && led !== followed;
      if (isOneList || !(areAtOdds || wasWhole)) {
        return [{ ...mention, before, after, next, led, followed }];
      }
      return [
        { ...mention, text: mention.text.slice(0, comma), before, after: '', next: '', led },
        { ...mention, text: mention.text.slice(comma + 3), before: '', after, next, followed },
      ];
    });
  };
}
