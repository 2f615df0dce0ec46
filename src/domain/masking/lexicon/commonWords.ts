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
  access accident accompany acetaminophen ache acknowledge acls acs act active
  acute adamant add addison's address adenosine administer admit adult advice
  advise aed affect afib aflutter afraid african afterwards age aggressive
  agitate ago agonal agree aid air airbag airway aka alarm albuterol alcohol
  alert alive allege allergic allergy allow alone als alter alzheimer
  alzheimer's ama ambulance ambulate ambulating ambulatory american amio
  amiodarone ams anaphylaxis aneurysm angina angry ankle answer anterior anxiety
  anxious aox apap apartment apgar apnea apologize apparent apparently appear
  apply approach appropriate approve approx area argue arm arrest arrival arrive
  asa asian ask asleep aspirin assault assess assist assistant assume assure
  asthma asystole ate ativan atrial atropine atrovent attempt attend authorize
  available avpu awake aware awoke baby back backboard bad bag bandage baptist
  baseline bathroom bathtub became become bed bedbound bedridden bedroom bedside
  beg began begin behavior believe belly belongings belt benadryl best better
  bicycle bike bilateral bipap birth bit bite bleed blind blood bls board body
  bolus bone born bottle bowel boy brace brady bradycardia brain break
  breastfeed breath breathe bring broke broken brought bruise bsi burn bus bvm
  bystander cabg cad calcium call calm came cancel cancer cannula cao caox cap
  capacity capno car cardiac cardizem care carry case catch cath catheter
  caucasian caught cause cell center certificate chair change charge chart check
  chest child children choke chronic city claim clammy clamp class clean clear
  clinic close cocaine code cold collapse collar coma combative come comfort
  comfortable command community complain complaint complete compliant compress
  concern concur confirm confuse conscious consent consider consult contact
  contin continue contraction control cool cooperative copd copy core cot couch
  cough coumadin count county cover covid cpap crackles cramp crash crew
  critical crohn croup crown cry cuff curb current cut cva daily date day dead
  deaf deal decease decide decision decline decrease defer delay deliver demand
  demeanor dementia deny depart department describe device dextrose diabetes
  diabetic diagnose dialysis diarrhea die difficult dilaudid diltiazem dinner
  direct directive discharge discomfort discover discuss disease dispatch distal
  distraught distress ditch dizzy dka dni dnr doa dob document dog done door
  dosage dose downstairs drank draw dress drink drinker drip drive driver drool
  drop drove drown drowsy drug drunk dry duoneb duty dyspneic ear earlier early
  eat ecg ed edema eeg eject ekg elbow elderly elevate eliquis else email
  emergency emesis empty ems emt end engine english enroute enter entrap entry
  epi epipen episode equal er escort esrd establish estimate eta etco etoh ett
  evaluate evening event exam examine exit exp expect experience expire explain
  express extremity extricate eye face facial facility fail faint fall fallen
  family fast fatigue febrile feed feel feet fell felt female fentanyl fever
  fibrillation fight fill find fine finger finish fire first five flag flank
  flare floor flow flu fluid flush fly follow food foot force forgot form found
  four fracture frail frantic friday front full further gait garage gasp gave
  gcs general gerd gesture get gi girl give given glucagon glucose go goes gone
  good got grab grant graves gravida grip ground group guard gunshot gurney
  haldol half hallway hand handoff happen head headache health healthy hear
  heard heart heat heavy held helmet help hemorrhage heparin heroin high hip
  hispanic historian history hit hiv hodgkin hold home homeless hospice hospital
  hot hour house hpi huntington hurt hysterical ibuprofen ice icu id iddm
  identify igel ill im immobilize improve incident include increase indicate
  indoors infant inferior info inform information ingest inhaler initial
  initiate inject injure injury inr insert insist instruct instructor insulin
  intact intercept interfere interpret intervene interview intoxicate intubate
  involve io irregular iv ivp jaw join jump keep keppra kept ketamine ketorolac
  key kick kidney kitchen knee knew knock know known labor lac laceration ladder
  laid language lasix last late later lateral lay lead learn leave left leg let
  lethargic level lidocaine lie life lift light like limb limit limp line lip
  list listen little live liver lkw load lobby loc locate lock look lose loss
  lost low lower lucas lunch lung lupus lying made magnesium main maintain make
  male man manage manual map mask mattress meal mean meanwhile measure med
  medical medication medicine meet member memorial mental mention mercy met
  metformin meth methadone methodist mi middle migraine mild minor minute miss
  moan moderate moi molst monday monitor month mood morning morphine motor
  motorcycle motrin mouth move mrn much multiple mva mvc naloxone name narcan
  nasal nausea nearby neb neck need neg negative nerve neuro new newborn niddm
  night nine nitro nitroglycerin nka nkda noise non nonverbal norco normal nose
  note nothing notice notify npa nstemi numb number nursing obese object observe
  obtain obtund obvious occur od offer office often ok okay old older oldest
  onboard ondansetron one onscene onset opa open opioid opqrst oral order orient
  otherwise outcome outdoors overdose overnight oversight overweight oxycodone
  oxygen pace pacemaker pacer pack pad pain pale pallor palpate panic paper
  paperwork para paralysis parkinson part pass passenger past pe pea pearl ped
  pedestrian pediatric peds peep pelvis people percocet perform perl permission
  perrl perrla person pertinent phone physical pick pill pin pink place plan
  plavix play plead pmh po poa point poison police polst poor porch pos position
  positive possible post posterior pov power ppe practitioner preceptor
  prednisone prefer pregnant prep prepare prescribe presence present pressure
  prevent previous primary print prior privacy probable problem prone pronounce
  proper property protocol provide provider proximal psych pull pulse pump pupil
  purple purse push put question quick quiet ra radial radio raise rales ran
  range rapid rash rate re reach react read ready realize reason reassess
  reassure recall receive recent recheck recite recliner recommend record
  recover red reduce refer refusal refuse regain regard regional regular rehab
  relate relay release relief relocate remain remember removal remove renal
  repeat reply report request require rescue reside residence resident resist
  resolve resp respiratory respond response rest restless restrain result resume
  resuscitate retract retrieve return review rhonchi rhythm rib ride right risk
  road rode roi roll rollover rom room rosc rouse route run safe safety sah said
  saline sample sat saturday saw say scale scene school scope score scream seat
  seatbelt second secure sedate see seem seen seize seizure self send sent
  sepsis septic set seven several severe shake shallow shock shook shortness
  shot shoulder show shower sick side sidewalk sign signature signatures sinus
  sit site six size skilled skin sleep sleepy slept slid slip slow slump slur
  small smell smoke smoker snore sob sober sodium sofa soft someone sore sound
  spanish speak speech spell spinal spine splint spo spoke spoken ssn stab
  stable staff stair stand standard standby start state station status stay
  stemi step stiff sting stomach stood stop stretcher stridor strike stroke
  struck stuck student stung suction sudden suffer sugar suggest suicidal
  suicide sulfa sulfate sunday supine supply support supposedly sure surgery
  suspect swallow sweat swell swollen symptom syncope syndrome system table tach
  tachy take taken talk teach team tearful tel tell temp temperature ten tender
  terminate test thank therefore thigh think third thought threaten three threw
  throat throw thursday tia time tire today toddler toe toilet told tolerate
  tonight took toradol total touch tourniquet toxic track traffic transfer
  translate transport trap trauma travel treat tremor triage trip tripod trouble
  truck try tube tuesday turn twice twin twist two tylenol type unable
  unavailable unaware unconscious understand understood underweight unharmed
  unhurt uninjured unit university unk unknown unrestrained unsteady unsure
  unwilling update upper upright upset upstairs urge urine use usual uti vaginal
  valium value vehicle ventilate verbal verbalize verify versed vfib visible
  visibly vision visit vital vitals voice vomit vtach wait wake walk wallet want
  warfarin warm warn watch water weak weakness wear wednesday week weigh weight
  well went wet wheelchair wheeze wide wish withdraw witness woke woken woman
  word wore work worn worry worse worsen wound wrap wrist write written wrote
  xanax xarelto yard year yell yesterday yo yof yom younger youngest zofran
`);

const INFLECTION = /(?:ies|ied|e?s|'?e?d|ing|ly|ment)$/;

/** Endings of English and medical terms that few names share. */
const TERM_SUFFIX =
  /..(?:[ts]ions?|ness|ments?|ful|less|ous|ive|[ai]ble|[aeoy][tmnrl]ic|[cxg]ic|itis|osis|[ae]mia|psia|philia|pha[gs]ia|plegia|uria|pathy|ture|ity|ism|ship|cardia|pnea|algia|ology|ologist|ectomy|otomy|ical|ictal|ated|ized|ating|olol|pril|sartan|statin|[ae]z[eo][lp]am|cillin|mycin|azole|phrine|pine|amine)$/;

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
    isInflectedForm(key) ||
    TERM_SUFFIX.test(key) ||
    /^[b-df-hj-np-tv-xz']+$/.test(key)
  );
}
