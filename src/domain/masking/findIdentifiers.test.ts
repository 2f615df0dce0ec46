import { findIdentifiers } from './findIdentifiers';

/** Returns `text` with each identifier in braces. */
function markIdentifiers(text: string): string {
  return findIdentifiers(text).reduceRight(
    (marked, { start, end }) =>
      `${marked.slice(0, start)}{${marked.slice(start, end)}}${marked.slice(end)}`,
    text,
  );
}

const EXAMPLES = {
  date: [
    'DOB {03/08/1951}',
    'd.o.b {5.6.71}',
    'dob {12 25 48}',
    'birthdate {19600102}',
    'born in {1931}',
    'date of birth {three fourteen fifty two}',
    'stent {April 2023}',
    'seen {Jan 5th}',
    '{3-Mar-55}',
    '{1/2/1960} cc chest pain',
    'BP 120/80 {1/2/60}',
    'missed on {1/8} and {1/10}',
    'the {1st of May}',
    'chest pain {3/14/24}',
    'seen on {11/2} for same',
    'cough since {October}',
    '{2027-01-11}T14:32',
  ],
  phone: [
    '{(614) 555-0177}',
    '{614\u2013555\u20130177}',
    '{+1 614 555 0177}',
    'call back {555 0177}',
    '{555-0177 x22}',
    '{six one four five five five oh one seven seven}',
  ],
  id: [
    'mrn:{7781}',
    'MRN is {A-99812}',
    'Run no {4512}',
    'incident {2027-0111-042}',
    'SSN {900 45 6789}',
    'HR 88, {900-45-6789}',
    'BP 120/80, {88412093}',
    'last four {7731}',
    'card {2AB3-CD4-EF56}',
    'plate {ABC 1234}',
    'sticker says {40917726}',
  ],
  email: ['{j.doe+ems@mail.example.org}', '{jdoe at example dot com}'],
  address: [
    'to {123 main st} for a fall',
    '{4500 N. Lake Shore Dr, Apt 12B, Chicago, IL 60640}',
    '{19 County Road 44}',
    '{301 Elm Street}, {Tacoma}.',
    'lives at {41 Larkspur}',
    '{PO Box 1182}',
    '{twelve forty maple avenue}',
    'called to {410 Cedar} for a fall',
    'corner of {Pine St} and {5th Ave}',
  ],
  age: [
    '{90} y/o',
    '{93}F fell',
    '{102}-year-old',
    'aged {91}',
    'in her {90s}',
    '{ninety-three} year old',
  ],
  name: [
    'Mr. {Small} fell',
    'Dr.{Achebe}',
    'Mr {Van Der Berg}',
    'Name: {de la Cruz, Ximena}',
    'Pt: {Okafor, Chidi}',
    'pt {john smith} 67m',
    'SON {BARTEK} CALLED 911',
    'PT {GRZEGORZ WISNIEWSKI} 54M',
    'daughter {Hope} is here',
    'Sons {Tariq} and {Zayd}',
    '{Okoro} RN',
    '{Tess Vandermolen} (daughter)',
    "wife {Oona} drove. {Oona}'s car",
  ],
};

describe.each(Object.entries(EXAMPLES))('the kind %s', (kind, examples) => {
  it.each(examples)('is found in %j', (expected) => {
    const text = expected.replace(/[{}]/g, '');
    expect(markIdentifiers(text)).toBe(expected);
    expect(findIdentifiers(text)[0]?.kind).toBe(kind);
  });
});

it.each([
  '120/80',
  '8/10',
  'GCS 4/5/6',
  '1:10,000',
  '500-1000 mL',
  '0800-0815',
  '930-1015',
  '250-500-1000 mL',
  'resps were 28/24/20',
  'pain went 9/7/10',
  'BGL 250 180 1430',
  'BiPAP on 12/5',
  'on 1/2 NS',
  'on 2/3 attempts',
  'T10-11-12',
  'BP dec 20',
  'may 2 doses',
  'twin B born 1955',
  'born 32 3/7',
  'platelets 150000',
  '10000-20000 units',
  'call 1432',
  'ETT ID 7.5',
  'serial 12 leads',
  'hx CAD 2019',
  'epi@1432',
  '89 y/o',
  'temp 98F',
  'febrile 102F',
  'pt is 95% on RA',
  'sats in the 90s',
  '12 lead ST elevation',
  '1430 head CT',
  '4 lane highway',
  '1 IV in place',
  'wife states he fell',
  'WIFE WILL FOLLOW',
  'pt diaphoretic',
  'Pt Alert and oriented',
  'dr ordered morphine',
  'hx MS, lupus',
  'MS Contin 30 mg',
  'frank blood',
  "Lou Gehrig's disease",
  "to St. Mary's",
  '14:32 Epinephrine 1 mg IV',
])('leaves %j alone', (text) => {
  expect(markIdentifiers(text)).toBe(text);
});
