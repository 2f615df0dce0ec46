import vocabulary from '../../../../server/app/vocabulary/ems_vocabulary.json';
import { createWordSet } from './wordSet';

const FUNCTION_WORDS = createWordSet(`
  a about above across after again against all almost along already also
  although always am an and another any anyone are aren't around as at away be
  because been before behind being below beside between both but by can can't
  cannot could couldn't did didn't do does doesn't don't down due during each
  either en every for from had has hasn't have he her here hers herself him
  himself his how however i if in inside into is isn't it its just may me might
  more most must my near neither never next no none nor not now of off on once
  only onto or other our out outside over own patient per please pt pts same she
  should since so some still than that the their them then there these they this
  those though through throughout to too toward towards under unless until up
  upon us very via vs was wasn't we were weren't what when where whether which
  while who whom whose why will with within without won't would yes yet you your
`);

/** Everyday and clinical vocabulary of call notes, mostly in base form. */
const CONTENT_WORDS = createWordSet(`
  abd abdomen abdominal able abrasion abruptly absent absolutely abuse accept
  access accident accompany ache acknowledge acls acs act active acute adamant
  add addison's address administer admit adult advice advise aed afebrile affect
  afib aflutter afraid african afterwards age aggressive agitate ago agonal
  agree aid air airbag airway aka alarm alcohol alert alive allege allergic
  allergy allow alone als alter alzheimer alzheimer's ama ambulance ambulant
  ambulate ambulating ambulatory american ams anaphylaxis aneurysm angina angry
  ankle answer anterior anxiety anxious aox apartment apgar apnea apneic
  apologize apparent apparently appear apply approach appropriate approve approx
  area argue arm arrest arrival arrive ashen asian ask asleep assault assess
  assist assistant assume assure asthma asymptomatic asystole ate atrial attempt
  attend authorize available avpu awake aware awoke baby back backboard bad bag
  bandage baptist baseline bathroom bathtub became become bed bedbound bedridden
  bedroom bedside beg began begin behavior believe belligerent belly belongings
  belt bent best better bicycle bike bilateral bipap birth bit bite bled bleed
  blew blind blood bls board body bolus bone born bottle bought bowel boy brace
  brady bradycardia brain break breastfeed breath breathe bring broke broken
  brought bruise bsi built burn bus bvm bystander cabg cachectic cad call calm
  came cancel cancer cannula cao caox cap capacity capno car cardiac care carry
  case catch cath catheter caucasian caught cause cell center certificate chair
  change charge chart check chest child children choke chose chronic city claim
  clammy clamp class clean clear clinic close cocaine code coherent cold
  collapse collar coma combative come comfort comfortable command community
  complain complaint complete compliant compress concern concur confirm confuse
  conscious consent consider consult contact contin continue contraction control
  cool cooperative copd copy core cot couch cough count county cover covid cpap
  crackles cramp crash crept crew critical crohn croup crown cry cuff curb
  current cut cva daily date day dead deaf deal decease decide decision decline
  decrease defer delay deliver demand demeanor dementia deny depart department
  describe device diabetes diabetic diagnose dialysis diarrhea die difficult
  dinner direct directive discharge discomfort discover discuss disease dispatch
  distal distraught distress ditch dizzy dka dni dnr doa dob document dog done
  door dosage dose dove downstairs drank draw dress drink drinker drip drive
  driver drool drop drove drown drowsy drug drunk dry dug dusky duty dyspneic
  ear earlier early eat ecg ed edema eeg eject ekg elbow elderly elevate else
  email emergency emesis empty ems emt end engine english enroute enter entrap
  entry episode equal er escort esrd establish estimate eta etco etoh ett
  evaluate evening event exam examine exit exp expect experience expire explain
  express extremity extricate eye face facial facility fail faint fall fallen
  family fast fatigue febrile fed feed feel feet fell felt female fever
  fibrillation fight fill find fine finger finish fire first five flaccid flag
  flank flare fled flew floor flow flu fluid flush fly follow food foot force
  forgave forgot form found four fracture frail frantic friday front froze full
  further gait garage gasp gave gcs general gerd gesture get gi girl give given
  go goes gone good got grab grant graves gravida grew grip groggy ground group
  guard gunshot gurney half hallway hand handoff happen head headache health
  healthy hear heard heart heat heavy held helmet help hemorrhage heroin hid
  high hip hispanic historian history hit hiv hodgkin hold home homeless hospice
  hospital hot hour house hpi hung huntington hurt hysterical ice icu id iddm
  identify igel ill im immobile immobilize improve incident include incoherent
  incontinent increase indicate indoors infant inferior info inform information
  ingest inhaler initial initiate inject injure injury inr insert insist
  instruct instructor intact intercept interfere interpret intervene interview
  intoxicate intoxicated intubate involve io irregular iv ivp jaw join jump keep
  kept key kick kidney kitchen knee knelt knew knock know known labor lac
  laceration ladder laid language last late later lateral lay lead leapt learn
  leave led left leg lent let lethargic level lie life lift light lightheaded
  like limb limit limp line lip list listen lit little live liver lkw load lobby
  loc locate lock look lose loss lost low lower lucas lucid lunch lung lupus
  lying made main maintain make male man manage manual map mask mattress meal
  mean meant meanwhile measure med medical medication medicine meet member
  memorial mental mention mercy met meth methodist mi middle migraine mild minor
  minute miss moan mobile moderate moi molst monday monitor month mood morning
  motor motorcycle mouth move mrn much multiple mva mvc name nasal nausea nearby
  neb neck need neg negative nerve neuro new newborn niddm night nine nka nkda
  noise non noncompliant nonverbal nose note nothing notice notify npa nstemi
  numb number nursing obese object observe obtain obtund obvious occur od offer
  office often ok okay old older oldest onboard one onscene onset opa open
  opioid opqrst order orient otherwise outcome outdoors overdose overnight
  oversight overweight pace pacemaker pacer pack pad paid pain pale pallor
  palpate panic paper paperwork para paralysis parkinson part pass passenger
  past pe pea pearl ped pedestrian pediatric peds peep pelvis people perform
  perl permission perrl perrla person pertinent phone physical pick pill pin
  pink place plan play plead pmh po poa point poison police polst poor porch pos
  position positive possible post posterior pov power ppe practitioner preceptor
  prefer pregnant prep prepare prescribe presence present pressure prevent
  previous primary print prior privacy probable problem prone pronounce proper
  property protocol provide provider proximal psych pull pulse pump pupil purple
  purse push put queasy question quick quiet ra radial radio raise rales ran
  rang range rapid rash rate re reach react read ready realize reason reassess
  reassure recall receive recent recheck recite recliner recommend record
  recover red reduce refer refusal refuse regain regard regional regular rehab
  relate relay release relief relocate remain remember removal remove renal
  repeat reply report request require rescue reside residence resident resist
  resolve resp respiratory respond response rest restless restrain result resume
  resuscitate retract retrieve return review rhonchi rhythm rib ride right rigid
  risk road rode roi roll rollover rom room rosc rouse route run safe safety sah
  said sample sang sank sat saturday saw say scale scene school scope score
  scream seat seatbelt second secure sedate see seem seen seize seizure self
  send sent sepsis septic set seven several severe shake shaky shallow shock
  shook shortness shot shoulder show shower sick side sidewalk sign signature
  signatures silent sinus sit site six size skilled skin sleep sleepy slept slid
  slip slow slump slur small smell smoke smoker snore sob sober sofa soft sold
  someone somnolent sore sought sound spanish spat speak speech spell spent
  spinal spine splint spo spoke spoken spun ssn stab stable staff stair stand
  standard standby start state station status stay stemi step stiff sting stole
  stomach stood stop stretcher stridor strike stroke struck stuck student stung
  suction sudden suffer sugar suggest suicidal suicide sulfa sunday supine
  supply support supposedly sure surgery suspect swallow sweat sweaty swell
  swept swollen swore swung symptom syncope syndrome system table tach tachy
  take taken talk taught teach team tearful tel tell temp temperature ten tender
  terminate test thank therefore thigh think third thought threaten three threw
  throat throw thursday tia time tire today toddler toe toilet told tolerate
  tonight took tore total touch tourniquet toxic track traffic transfer
  translate transport trap trauma travel treat tremor triage trip tripod trouble
  truck try tube tuesday turn twice twin twist two type unable unavailable
  unaware unconscious understand understood underweight unharmed unhurt
  uninjured unit university unk unknown unrestrained unsteady unsure unwilling
  update upper upright upset upstairs urge urine use usual uti vaginal value
  vehicle ventilate verbal verbalize verify vfib violent visible visibly vision
  visit vital vitals voice vomit vtach wait wake walk wallet want warm warn
  watch water weak weakness wear wednesday week weigh weight well went wept wet
  wheelchair wheeze wide wish withdraw withdrew witness woke woken woman won
  woozy word wore work worn worry worse worsen wound wrap wrist write written
  wrote yard year yell yesterday yo yof yom younger youngest
`);

const CLINICAL_TERMS = createWordSet(
  [
    ...vocabulary.medications.flatMap(({ name, brands, abbreviations }) => [
      name,
      ...brands,
      ...abbreviations,
    ]),
    ...vocabulary.synonyms.flat(),
  ].join(' '),
);

const INFLECTION = /(?:ies|ied|e?s|'?e?d|ing|ly|ment)$/;

/** Endings of English and medical terms that few names share. */
const TERM_SUFFIX =
  /..(?:[ts]ions?|ness|ments?|ful|less|ous|ive|[ai]ble|[aeoy][tmnrl]ic|[cxg]ic|itis|osis|[ae]mia|psia|philia|pha[gs]ia|plegia|uria|pathy|ture|ity|ism|ship|cardia|pnea|algia|ology|ologist|ectomy|otomy|ical|ictal|ational|ated|ized|ating|olol|pril|sartan|statin|[ae]z[eo][lp]am|cillin|mycin|azole|phrine|pine|amine)$/;

export function isFunctionWord(word: string): boolean {
  return FUNCTION_WORDS.has(word.toLowerCase());
}

function isInflectedForm(word: string): boolean {
  const stem = word.replace(INFLECTION, '');
  return (
    stem !== word &&
    [stem, `${stem}e`, `${stem}y`, stem.replace(/(.)\1$/, '$1')].some((form) =>
      CONTENT_WORDS.has(form),
    )
  );
}

/** True for vocabulary, and for abbreviations without a vowel such as `CHF`. */
export function isCommonWord(word: string): boolean {
  const key = word.toLowerCase().split('-')[0] ?? '';
  return (
    FUNCTION_WORDS.has(key) ||
    CONTENT_WORDS.has(key) ||
    CLINICAL_TERMS.has(key) ||
    isInflectedForm(key) ||
    TERM_SUFFIX.test(key) ||
    /^[b-df-hj-np-tv-xz']+$/.test(key)
  );
}
