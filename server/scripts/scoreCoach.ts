import { scoreRequests } from './coach/scoreRequests';
import { scoreQuestions } from './coach/scoreQuestions';

const [questionFile, requestFile] = process.argv.slice(2);
if (!questionFile) {
  console.error('Usage: npm run score:coach -- QUESTIONS.jsonl [REQUESTS.jsonl]');
  process.exit(2);
}

const scores = scoreQuestions(questionFile);
for (const { name, total, wrong } of scores) {
  for (const text of wrong) console.log(`  ${JSON.stringify(text)}`);
  const right = total - wrong.length;
  console.log(`${name}: ${right} of ${total} (${((100 * right) / total).toFixed(1)}%)`);
}

const questionsPass = scores.every(({ passes }) => passes);
const requestsPass = requestFile ? await scoreRequests(requestFile) : true;
process.exitCode = questionsPass && requestsPass ? 0 : 1;
