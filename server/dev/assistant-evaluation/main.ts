// Usage: npm run assistant:evaluate -- [FILE]
// Scores the classifier on `label<TAB>question` lines. A label is a reply kind or a help topic's ID.
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { classifyQuestion } from '../../src/assistant/classification.js';
import { HELP_TOPICS } from '../../src/assistant/help/topics.js';

function getLabel(question: string): string {
  const classification = classifyQuestion(question);
  if (classification.kind === 'help') return classification.topicId;
  return classification.kind === 'own_data' ? classification.intent : classification.kind;
}

const file = process.argv[2] ?? new URL('questions.tsv', import.meta.url);
const rows: string[][] = parse(await readFile(file), { delimiter: '\t', quote: false });
const results = rows.map(([expected = '', question = '']) => ({
  group: expected in HELP_TOPICS ? 'help' : expected,
  question,
  expected,
  actual: getLabel(question),
}));

for (const group of new Set(results.map(result => result.group))) {
  const groupResults = results.filter(result => result.group === group);
  const failures = groupResults.filter(({ expected, actual }) => expected !== actual);
  console.log(`${group}: ${groupResults.length - failures.length} of ${groupResults.length}`);
  for (const { question, expected, actual } of failures) {
    console.log(`  "${question}": expected ${expected}, received ${actual}`);
  }
}
