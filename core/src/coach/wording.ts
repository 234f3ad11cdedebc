/** Lower-case words without accents or apostrophes, with a lone `.` wherever a clause ends. */
export function plainWording(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200d'’‘`]/g, '')
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/(\d)[.,](?=\d)/g, '$1_')
    .replace(/(\d)(?=[a-z])/g, '$1 ')
    .replace(/[.,;:!?\n]+/g, ' . ')
    .replace(/[^\w.]+/g, ' ')
    .trim();
}

/**
 * Matches any of a comma-separated list of phrases, as whole words of `plainWording`. A phrase is a regular
 * expression in which `*` ends a word freely and ` ~ ` skips up to four words of the same clause.
 */
export function phrases(list: string, flags = ''): RegExp {
  const choices = list
    .split(/,(?![\d}])/)
    .map((phrase) => phrase.trim().replace(/\s*\n\s*/g, ''))
    .filter(Boolean)
    .map((phrase) => phrase.replace(/(?<!\\[wd])\*/g, '\\w*').replaceAll(' ~ ', '(?: \\w+){0,4} '));
  return new RegExp(`\\b(?:${choices.join('|')})(?!\\w)`, flags);
}
