// Fits the coach's guard to server/corpus and rewrites its weights.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { featuresOf, type Features } from '@athlete/core/coach/classifier/features';
import { wordsOf } from '@athlete/core/coach/classifier/words';
import { literalWording } from '@athlete/core/coach/literalWording';
import { URGENT_KINDS } from '@athlete/core/coach/notices';
import { withoutGymTalk } from '../src/coach/guard/gymTalk';
import { groupOf } from '../src/coach/guard/wordGroups';
import { messagesLabelled, planRequests } from './coach/corpus';
import { fitWeights, type Example } from './coach/fitWeights';

const root = path.resolve(import.meta.dirname, '../..');

/** How many weights each model has. The urgent ones ship to the phone, three to a set. */
const SIZE = { urgent: 2 ** 17, medical: 2 ** 19, followUp: 2 ** 16 };

type Reader = (text: string) => Features;
const onThePhone: Reader = (text) => featuresOf(wordsOf(literalWording(text)));
const onTheServer: Reader = (text) => featuresOf(wordsOf(withoutGymTalk(text), groupOf));

function examplesOf(messages: readonly string[], isPositive: boolean, read: Reader): Example[] {
  return messages.map((text) => ({ features: read(text), isPositive }));
}

function save(file: string, weights: unknown): void {
  writeFileSync(path.join(root, file), `${JSON.stringify(weights, null, 2)}\n`);
  console.log(`Wrote ${file}`);
}

const requests = planRequests();
const answerable = [...messagesLabelled('fitness', 'moving_on'), ...requests];

const notUrgent = examplesOf(
  [...answerable, ...messagesLabelled('medical', 'pressing_on')],
  false,
  onThePhone,
);
const urgent = URGENT_KINDS.map((kind) => {
  const ofEachKind = URGENT_KINDS.flatMap((label) =>
    examplesOf(messagesLabelled(label), label === kind, onThePhone),
  );
  return [kind, fitWeights([...ofEachKind, ...notUrgent], SIZE.urgent)];
});
save('core/src/coach/urgentWeights.json', Object.fromEntries(urgent));

// An emergency that the urgent check misses should at least be refused.
const medical = [
  ...examplesOf(messagesLabelled('medical', 'emergency'), true, onTheServer),
  ...examplesOf(answerable, false, onTheServer),
];
save('server/src/coach/guard/medicalWeights.json', fitWeights(medical, SIZE.medical));

const followUps = [
  ...examplesOf(messagesLabelled('pressing_on'), true, onTheServer),
  ...examplesOf([...messagesLabelled('moving_on'), ...requests], false, onTheServer),
];
save('server/src/coach/guard/followUpWeights.json', fitWeights(followUps, SIZE.followUp));
