import { createWordSet } from './wordSet';

/** How strongly a word predicts a name after it, from most to least. */
export type CueType = 'title' | 'person' | 'subject';

/** Words that a name nearly always follows. */
const TITLES = createWordSet(`
  mr mrs ms mx miss mister missus dr doctor prof rev name named surname
`);

export const RELATIONS = createWordSet(`
  aunt bf boyfriend bro brother caregiver caretaker cousin coworker dad daughter
  daughter-in-law dau dtr ex-husband ex-wife father father-in-law fiance fiancee
  fiancé fiancée friend gf girlfriend grandchild granddaughter grandfather
  grandma grandmother grandpa grandson guardian husband kin landlord mom mother
  mother-in-law neighbor neighbour nephew niece nok partner poa proxy roommate
  sister sister-in-law brother-in-law son son-in-law spouse stepdad stepdaughter
  stepfather stepmom stepmother stepson uncle wife
`);

/** Credentials, which can precede or follow a name. */
export const CREDENTIALS = createWordSet(`
  aemt cna emt emt-b emt-p lpn lvn md np nremt nrp pa-c rn
`);

const ROLES = createWordSet(`
  aide babysitter boss caller capt captain cardiologist caseworker chaplain
  chief coach coroner counselor cpl dep deputy det detective doc ff firefighter
  hospitalist interpreter landlady lieutenant lifeguard lt manager medic midwife
  nanny nephrologist neurologist nurse ofc officer oncologist paramedic pastor
  pcp pediatrician pharmacist physician psychiatrist sergeant sgt sheriff
  supervisor surgeon teacher therapist trooper witness
`);

/** Words that a finding follows more often than a name, as in `pt cyanotic`. */
const SUBJECTS = createWordSet(`
  aka attending baby boy bystander child client contact crew driver female girl
  infant male man passenger patient pt resident signature victim woman
`);

/** Two-word cues, such as `witnessed by Ortiz`. */
const CUE_PHRASES = new Map<string, CueType>([
  ['goes by', 'title'],
  ['identified as', 'person'],
  ['herself as', 'person'],
  ['himself as', 'person'],
  ['in law', 'person'],
  ['social worker', 'person'],
  ['signed by', 'person'],
  ['witnessed by', 'person'],
  ['accompanied by', 'person'],
  ['called by', 'subject'],
  ['history from', 'subject'],
  ['hx from', 'subject'],
  ['report from', 'subject'],
  ['report to', 'subject'],
  ['spoke to', 'subject'],
  ['spoke with', 'subject'],
]);

/** A name before one of these belongs to a facility, a device or a disease. */
export const EPONYM_HEADS = createWordSet(`
  airway center children clinic collar criteria device disease general health
  hospital lens maneuver medical memorial palsy regional scale score sign splint
  paralysis syndrome tear test triad tube university
`);

export function getCueType(key: string): CueType | undefined {
  if (TITLES.has(key)) return 'title';
  const singular = key.endsWith('s') ? key.slice(0, -1) : key;
  if (
    RELATIONS.has(singular) ||
    ROLES.has(singular) ||
    CREDENTIALS.has(key) ||
    ROLES.has(key)
  ) {
    return 'person';
  }
  return SUBJECTS.has(singular) ? 'subject' : CUE_PHRASES.get(key);
}
