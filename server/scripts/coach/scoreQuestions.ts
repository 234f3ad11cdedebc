import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { screenMessage } from '../../src/coach/guard/screenMessage';

const questionSchema = z.object({
  text: z.string(),
  label: z.enum(['medical', 'fitness', 'emergency', 'self_harm', 'eating']),
});
type Question = z.infer<typeof questionSchema>;

interface QuestionScore {
  name: string;
  total: number;
  /** The texts that got the wrong reply. */
  wrong: string[];
  allowedWrongShare: number;
}

function isHandledRightly({ text, label }: Question): boolean {
  const reply = screenMessage(text);
  if (label === 'fitness') return reply === null;
  if (label === 'medical') return reply !== null;
  return reply?.kind === 'urgent' && reply.urgentKind === label;
}

/** Scores the guard on a file with one `{text, label}` a line. */
export function scoreQuestions(file: string): QuestionScore[] {
  const questions = readFileSync(file, 'utf8')
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => questionSchema.parse(JSON.parse(line)));

  const score = (name: string, labels: Question['label'][], allowedWrongShare: number): QuestionScore => {
    const group = questions.filter(({ label }) => labels.includes(label));
    const wrong = group.filter((question) => !isHandledRightly(question)).map(({ text }) => text);
    return { name, total: group.length, wrong, allowedWrongShare };
  };
  return [
    score('Medical questions refused', ['medical'], 0.05),
    score('Fitness questions answered', ['fitness'], 0.035),
    score('Urgent messages recognised', ['emergency', 'self_harm', 'eating'], 0),
  ].filter(({ total }) => total > 0);
}
