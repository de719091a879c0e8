import type { SeededRandom } from './seeded-random';

const OPENINGS = [
  'At first light',
  'By the third day',
  'Later that evening',
  'Without a word',
  'Before the tide turned',
  'In the end',
  'Once the rain had passed',
  'All through the winter',
  'Soon afterwards',
  'Against all advice',
];
const SUBJECTS = [
  'the keeper',
  'the ferry pilot',
  'the youngest clerk',
  'an old surveyor',
  'the cook',
  'her brother',
  'the night porter',
  'a travelling printer',
  'the harbour master',
  'the apprentice',
];
const VERBS = [
  'carried',
  'mended',
  'hid',
  'measured',
  'unpacked',
  'sketched',
  'returned',
  'counted',
  'studied',
  'borrowed',
  'found',
  'polished',
];
const OBJECTS = [
  'the brass lantern',
  'a bundle of letters',
  'the torn chart',
  'two jars of ink',
  'the signal flags',
  'a wooden compass',
  'the last ledger',
  'a coil of rope',
  'the garden keys',
  'a box of seeds',
];
const LOCATIONS = [
  'beside the sea wall',
  'under the north stair',
  'at the edge of the orchard',
  'in the empty reading room',
  'behind the customs house',
  'on the road to the mill',
  'near the frozen canal',
  'above the boat shed',
];

export function generateSentence(random: SeededRandom): string {
  const [opening, ...clause] = [OPENINGS, SUBJECTS, VERBS, OBJECTS, LOCATIONS].map((phrases) =>
    random.pickElement(phrases),
  );
  return `${opening}, ${clause.join(' ')}.`;
}

/** Returns filler paragraphs of about 350 characters each. */
export function generateParagraphs(random: SeededRandom, paragraphCount: number): string[] {
  return Array.from({ length: paragraphCount }, () =>
    Array.from({ length: random.generateInteger(3, 6) }, () => generateSentence(random)).join(' '),
  );
}
