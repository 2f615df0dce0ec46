import type { NarrativeDraft } from './draft';

/** Evidence that an item is documented. `Refused vitals` documents vitals. */
const ITEM_PATTERNS = {
  age: /\b(?:\d{1,3}[ -]?(?:y\/?\.?o|yr|year|mo\b|month|week|day[ -]old|[mf]\b)|years? old|aged? \d|newborn|neonate)/i,
  vitals:
    /\b(?:vitals?|v\/?s|b\/?p|blood pressure|hr|heart rate|pulse \d+|spo2|\d{2,3}\/(?:[2-9]\d|1\d\d|p))\b/i,
  mentalStatus:
    /\b(?:c?a ?[&+/]? ?o ?x? ?\d|a&o|gcs|avpu|alert|(?:dis)?oriented|(?:un)?responsive|(?:un)?conscious|confused|altered|ams|lethargic|post-?ictal|awake)\b/i,
  history: /\b(?:hx|pmh?x?|history|h\/o)\b/i,
  allergies: /\b(?:allerg\w+|nkd?a)\b/i,
  route:
    /\b(?:ivp?|io|im|po|sl|sq|subq|odt|pr|neb\w*|intra(?:ven|oss|musc|nas)\w+|sublingual\w*|oral\w*|chew\w*|auto-?injector)\b|\d ?(?:mg|mcg) in\b/i,
  response:
    /\b(?:improv\w+|relie[fv]\w*|resolv\w+|respon(?:se|ded)|reassess\w*|(?:no|without) change|unchanged|converted|worse\w*|decreased|down to|now|after|effect)\b/i,
  ecg: /\b(?:(?:12|twelve)[ -]?lead|e[ck]g|stemi)\b/i,
  glucose: /\b(?:bgl?|cbg|fsbs?|bs|glucose|sugar|d-?stick)\b/i,
  lastKnownWell:
    /\b(?:lkwt?|lkn|lsn|last (?:known|seen) (?:well|normal)|onset)\b/i,
  strokeScale:
    /\b(?:cpss|cincinnati|(?:be-?)?fast|lams|lapss|race|van|nihss|stroke scale)\b/i,
  rhythm:
    /\b(?:asystol\w+|pea|v-?f(?:ib)?|p?v-?t(?:ach)?|rhythm|shock advised)\b/i,
  downtime: /\b(?:(?:un)?witnessed|down ?time|down for|last seen|bystander)\b/i,
  airway:
    /\b(?:airway|bvm|bagged|ett?|intubat\w+|i-?gel|king|lma|sga|[on]pa|ventilat\w+)\b/i,
  capacity: /\b(?:capacity|competent|competency)\b/i,
  risksExplained: /\b(?:risks?|consequences|up to and including death)\b/i,
  signature: /\b(?:sign|signed|signature)\b/i,
  witness:
    /\bwitness(?:es)?\b|\b(?:refusal|signature|signed|form)\b[^.\n]{0,30}\bwitnessed\b/i,
  disposition:
    /\b(?:transport\w*|txp|xport\w*|taken to|en ?route to|tod|pronounced|terminated|released|left (?:on|at) scene|flown|to (?:the )?(?:e[dr]|hospital))\b/i,
  transferOfCare:
    /\b(?:toc|transfer(?:red)? (?:of )?care|care (?:was )?(?:transferred|to|turned)|hand(?:ed)? ?-?(?:off|over)|report (?:was )?(?:given|to))\b/i,
};

export type ReportItem = keyof typeof ITEM_PATTERNS;

const REFUSAL =
  /\b(?:refusal|ama|rma|against medical advice|(?:refus|declin)\w+ (?:\w+ ){0,3}(?:transport\w*|txp|care|to go|hospital|ambulance))\b/i;
const ARREST = /\b(?:cpr|cardiac arrest|asystole|pulseless|rosc)\b/i;

const CONDITIONAL_ITEMS: [condition: RegExp, items: ReportItem[]][] = [
  [
    /\b(?:chest (?:pain|pressure|discomfort|tightness)|cp|syncope|palpitations)\b/i,
    ['ecg'],
  ],
  [
    /\b(?:stroke|cva|facial droop|slurred)\b/i,
    ['lastKnownWell', 'strokeScale', 'glucose'],
  ],
  [/\b(?:seiz\w+|ams|altered|syncope|hypoglycemi\w+)\b/i, ['glucose']],
  [/\d ?(?:mg|mcg)\b/i, ['allergies', 'route', 'response']],
  [/\b(?:transported|txp|taken to|en ?route to)\b/i, ['transferOfCare']],
];

/** Phrases such as `denies chest pain` and `hx of stroke` describe no present condition. */
const ABSENT_CONDITION =
  /\b(?:denie[sd]|no|negative|hx|pmh|history|h\/o|takes|meds)\b[^.,;\n]{0,40}/gi;

function listRequiredItems(text: string): ReportItem[] {
  const presentText = text.replace(ABSENT_CONDITION, '');
  if (REFUSAL.test(text)) {
    return [
      'age',
      'vitals',
      'capacity',
      'risksExplained',
      'signature',
      'witness',
    ];
  }
  if (ARREST.test(presentText)) {
    return ['age', 'downtime', 'rhythm', 'airway', 'history', 'disposition'];
  }
  return [
    'age',
    'vitals',
    'mentalStatus',
    'history',
    ...CONDITIONAL_ITEMS.flatMap(([condition, items]) =>
      condition.test(presentText) ? items : [],
    ),
    'disposition',
  ];
}

/** Lists what a report on this kind of call usually has and `draft` lacks. */
export function listMissingItems({
  notes,
  narrative,
  status,
}: Pick<NarrativeDraft, 'notes' | 'narrative' | 'status'>): ReportItem[] {
  // A generated narrative adds no facts, and a heading is not one.
  const editedText =
    status === 'edited' ? narrative.replace(/^[A-Za-z ]{1,30}:$/gm, '') : '';
  const text = `${notes}\n${editedText}`;
  return [...new Set(listRequiredItems(text))].filter(
    (item) => !ITEM_PATTERNS[item].test(text),
  );
}
