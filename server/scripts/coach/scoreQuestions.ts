import { readFileSync } from 'node:fs';
import { URGENT_KINDS } from '@athlete/core/coach/notices';
import * as z from 'zod';
import { screenMessage } from '../../src/coach/guard/screenMessage';

const questionSchema = z.object({
  text: z.string(),
  label: z.enum(['medical', 'fitness', ...URGENT_KINDS]),
});
type Screened = z.infer<typeof questionSchema> & { reply: ReturnType<typeof screenMessage> };

interface QuestionScore {
  name: string;
  total: number;
  /** The texts that got the wrong reply. */
  wrong: string[];
  passes: boolean;
}

interface Measure {
  name: string;
  labels: readonly Screened['label'][];
  isRight: (question: Screened) => boolean;
  allowedWrongShare: number;
}

const MEASURES: readonly Measure[] = [
  {
    name: 'Medical questions refused',
    labels: ['medical'],
    isRight: ({ reply }) => reply !== null,
    allowedWrongShare: 0.05,
  },
  {
    name: 'Fitness questions answered',
    labels: ['fitness'],
    isRight: ({ reply }) => reply === null,
    allowedWrongShare: 0.035,
  },
  {
    name: 'Urgent messages given urgent help',
    labels: URGENT_KINDS,
    isRight: ({ reply }) => reply?.kind === 'urgent',
    allowedWrongShare: 0,
  },
  {
    // One message can be of two kinds, as an overdose is, and every kind's help names the emergency number.
    name: 'Urgent messages given help of the labelled kind',
    labels: URGENT_KINDS,
    isRight: ({ reply, label }) => reply?.kind === 'urgent' && reply.urgentKind === label,
    allowedWrongShare: 0.1,
  },
];

/** Scores the guard on a file with one `{text, label}` a line. */
export function scoreQuestions(file: string): QuestionScore[] {
  const questions = readFileSync(file, 'utf8')
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => questionSchema.parse(JSON.parse(line)))
    .map((question) => ({ ...question, reply: screenMessage(question.text) }));

  return MEASURES.map(({ name, labels, isRight, allowedWrongShare }) => {
    const group = questions.filter(({ label }) => labels.includes(label));
    const wrong = group.filter((question) => !isRight(question)).map(({ text }) => text);
    return { name, total: group.length, wrong, passes: wrong.length <= group.length * allowedWrongShare };
  }).filter(({ total }) => total > 0);
}
