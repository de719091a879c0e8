import { foldText } from '../text/fold-text';
import { cleanLabel } from './clean-text';

const MAX_GENRE_COUNT = 4;
const MAX_SUBJECT_COUNT = 50;

/** Matched anywhere in a term of a fiction heading, and against the whole term otherwise. */
const NARRATIVE_GENRES: Record<string, string> = {
  'Science Fiction':
    'science[ -]?fiction|sci[ -]?fi|sf|space opera|cyberpunk|steampunk|dystopia[ns]?|time travel|mecha|ciencia ficcion|fantascienza',
  Fantasy: 'fantasy|fantasia|fantastique|magic|wizards|dragons|isekai|sword (?:and|&) sorcery',
  Mystery: 'myster(?:y|ies)|detectives?|private investigators|crime|noir|krimi|policier',
  Thriller: 'thrillers?|suspense|espionage|spy',
  Horror: 'horror|ghost|gothic|vampires|zombies?',
  Romance: 'romance|love stories|romantic comedy|courtship|liebesroman',
  'Historical Fiction': 'historical',
  Adventure: 'adventures?|action|sea stories|aventures?|abenteuer',
  Western: 'westerns?',
  Superhero: 'super[ -]?hero(?:es)?',
  Humour: 'humou?r(?:ous)?|comedy|satire|wit and humor',
  'Slice of Life': 'slice of life|school life',
  'Myths and Folklore': 'fairy tales|folklore|folk tales|fables|mythology|legends',
  Classics: 'classics?',
  'Literary Fiction': 'literary(?! criticism| collections)',
  'Short Stories': 'short stories',
  Poetry: 'poetry|poems|poesie',
  Drama: 'drama|plays|traged(?:y|ies)|comedies',
};

/** Matched against a whole term, and never in a fiction heading: `Dogs -- Fiction` is not about nature. */
const FACTUAL_GENRES: Record<string, string> = {
  Biography: '(?:auto)?biograph(?:y|ies)|memoirs?|diaries',
  History: '(?:(?:world|ancient|modern|military) )?history|geschichte|histoire|civilization',
  'True Crime': 'true crime',
  Science:
    '(?:popular |life )?sciences?|physics|chemistry|biology|astronomy|geology|evolution|genetics|neuroscience',
  Mathematics:
    'math(?:s|ematics|ematik)?|(?:linear )?algebras?|geometr(?:y|ie)|calculus|topolog(?:y|ie)|statistics',
  Computing:
    'comput(?:ers?|ing|er science)|(?:computer )?programming(?: languages)?|software(?: engineering| development)?|machine learning|artificial intelligence|algorithms',
  Technology: 'technology|engineering|technological innovations|electronics',
  Philosophy: 'philosoph(?:y|ie)|ethics|logic|stoics',
  Psychology: 'psychology|psychoanalysis',
  Religion: 'religions?|spirituality|theology|bibles?|christianity|islam|judaism|buddhism|hinduism',
  Business: 'business|economics|finance|management|marketing|investing',
  'Politics and Society':
    'politics(?: and government)?|(?:political|social) sciences?|sociology|mass media|feminism',
  Law: 'law|intellectual property',
  Health: 'health|medic(?:al|ine)|fitness|nutrition',
  'Self-Help': 'self[ -](?:help|improvement)|personal (?:growth|development)',
  Cooking: 'cook(?:ing|ery|books?)|recipes|baking',
  Travel: 'travel|description and travel|voyages and travels',
  Arts: 'arts?|music|photography|architecture|performing arts|painting',
  Nature: 'nature|natural history|gardening',
  Education: 'education|study aids|study and teaching|textbooks?',
  Reference: 'reference|dictionaries|encyclopedias',
  Sport: 'sports?',
  Essays: 'essays|literary criticism|history and criticism',
};

const FICTION_HEADING = /(?<!non-?)\b(?:fiction|stories|novels?|comics|manga)\b/;

function compileGenres(
  genres: Record<string, string>,
  wrap: (terms: string) => string,
): [string, RegExp][] {
  return Object.entries(genres).map(([genre, terms]) => [genre, new RegExp(wrap(terms))]);
}

const AUDIENCE_PATTERNS: [string, RegExp][] = [
  ['Children’s', /^juvenile\b|^children(?:['’]?s\b|$)|^(?:kids|picture books?|middle grade)$/],
  ['Young Adult', /^young adult\b|^(?:ya|teen)$/],
];
const FICTION_PATTERNS = [
  ...compileGenres(NARRATIVE_GENRES, (terms) => `\\b(?:${terms})\\b`),
  ...AUDIENCE_PATTERNS,
];
const GENERAL_PATTERNS = [
  ...compileGenres(
    NARRATIVE_GENRES,
    (terms) =>
      `^(?:(?:epic|urban|dark|high|co[sz]y|paranormal|historical|contemporary|psychological|english|american) )?(?:${terms})(?: literature| tales)?$`,
  ),
  ...compileGenres(FACTUAL_GENRES, (terms) => `^(?:${terms})$`),
  ...AUDIENCE_PATTERNS,
];

/** BISAC subject codes, by their prefix. */
const BISAC_HEADINGS: Record<string, string> = {
  fic002: 'adventure',
  fic004: 'classics',
  fic009: 'fantasy',
  fic014: 'historical',
  fic015: 'horror',
  fic016: 'humor',
  fic019: 'literary',
  fic022: 'mystery',
  fic027: 'romance',
  fic028: 'science fiction',
  fic031: 'thriller',
  fic033: 'western',
  fic: 'fiction',
  bio: 'biography',
  bus: 'business',
  ckb: 'cooking',
  com: 'computers',
  his: 'history',
  juv: 'juvenile',
  mat: 'mathematics',
  phi: 'philosophy',
  poe: 'poetry',
  psy: 'psychology',
  rel: 'religion',
  sci: 'science',
  sel: 'self-help',
  trv: 'travel',
  yaf: 'young adult',
};

function mapHeading(text: string): string[] {
  const code = /^[a-z]{3}\d{6}\b/.exec(text)?.[0];
  const heading =
    (code && (BISAC_HEADINGS[code.slice(0, 6)] ?? BISAC_HEADINGS[code.slice(0, 3)])) ?? text;
  const isFiction = FICTION_HEADING.test(heading);
  const terms = heading
    .replace(/\([^()]*\)/g, '')
    .split(/--|[—/>:,]| [-&] /)
    .map((term) => term.trim());
  const genres = terms.flatMap((term) =>
    (isFiction ? FICTION_PATTERNS : GENERAL_PATTERNS)
      .filter(([, pattern]) => pattern.test(term))
      .map(([genre]) => genre),
  );
  // In `Biography / Literary`, the later term qualifies the factual genre.
  if ((genres[0] ?? '') in FACTUAL_GENRES)
    return genres.filter((genre) => !(genre in NARRATIVE_GENRES));
  if (isFiction && terms.includes('history')) genres.push('Historical Fiction');
  return /(?<!non-?)\bfiction\b/.test(heading) ? [...genres, 'Fiction'] : genres;
}

/** Maps BISAC, Library of Congress and free-form subjects to genres, the best supported first. */
export function mapSubjectsToGenres(subjects: readonly string[]): string[] {
  const genres = subjects
    .slice(0, MAX_SUBJECT_COUNT)
    .map((subject) => foldText(cleanLabel(subject)))
    // In a hierarchical heading a comma belongs to a term. Elsewhere it separates subjects.
    .flatMap((subject) => subject.split(/--|—| \/ /.test(subject) ? ';' : /[,;|]/))
    .flatMap((heading) => mapHeading(heading.trim()));
  const counts = new Map<string, number>();
  for (const genre of genres) counts.set(genre, (counts.get(genre) ?? 0) + 1);
  if (counts.size > 1) counts.delete('Fiction');
  return [...counts]
    .sort((left, right) => right[1] - left[1])
    .slice(0, MAX_GENRE_COUNT)
    .map(([genre]) => genre);
}
