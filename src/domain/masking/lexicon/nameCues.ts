import { createWordSet } from './wordSet';

/** Words that a name nearly always follows. */
export const TITLES = createWordSet(`
  mr mrs ms mx miss mister missus dr doctor prof rev name named surname
`);

export const RELATIONS = createWordSet(`
  aunt boyfriend bro brother caregiver caretaker cousin coworker dad daughter
  daughter-in-law dau dtr ex-husband ex-wife father father-in-law fiance fiancee
  fiancé fiancée friend girlfriend grandchild granddaughter grandfather grandma
  grandmother grandpa grandson guardian husband kin landlord mom mother
  mother-in-law neighbor neighbour nephew niece nok partner poa proxy roommate
  sister sister-in-law brother-in-law son son-in-law spouse stepdad stepdaughter
  stepfather stepmom stepmother stepson uncle wife
`);

/** Credentials, which can precede or follow a name. */
export const CREDENTIALS = createWordSet(`
  aemt cna emt emt-b emt-p lpn lvn md np nremt nrp pa-c rn
`);

export const ROLES = createWordSet(`
  aide babysitter capt captain caller chaplain chief coach coroner cpl dep deputy
  det detective ff firefighter lieutenant lt manager medic nurse ofc officer
  paramedic pastor pcp physician sergeant sgt sheriff supervisor teacher trooper
  witness
`);

/** Words that a finding follows more often than a name, as in `pt cyanotic`. */
export const SUBJECTS = createWordSet(`
  aka attending baby boy bystander child client contact crew driver female girl
  infant male man passenger patient pt resident signature victim woman
`);

/** Two-word cues, such as `witnessed by Ortiz`. */
export const CUE_PHRASES = createWordSet(`
  witnessed_by signed_by goes_by identified_as known_as report_to care_to
  spoke_with spoke_to handoff_to accompanied_by
`);

/** A name before one of these belongs to a facility, a device or a disease. */
export const EPONYM_HEADS = createWordSet(`
  airway center children clinic collar criteria device disease general health
  hospital lens maneuver medical memorial palsy regional scale score sign splint
  syndrome tear test triad tube university
`);
