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
  abd abdomen abdominal able abrasion absent abuse accept access accident
  accompany acetaminophen ache acknowledge acls acs act active acute add address
  adenosine administer admit adult advice advise aed afib aflutter afraid
  african age aggressive agitate ago agonal agree aid air airway aka alarm
  albuterol alcohol alert alive allergic allergy allow alone als alter alzheimer
  alzheimer's ama ambulance ambulate ambulating ambulatory american amio
  amiodarone ams anaphylaxis aneurysm angina angry ankle answer anterior anxiety
  anxious aox apap apartment apgar apnea apparent appear apply approach approve
  approx area arm arrest arrival arrive asa asian ask asleep aspirin assault
  assess assist assume asthma asystole ate ativan atrial atropine atrovent
  attempt attend authorize available avpu awake aware awoke baby back backboard
  bad bag bandage baptist baseline bathroom became become bed bedroom bedside
  began begin believe belly belt benadryl best better bilateral bipap birth bit
  bite bleed blind blood bls board body bolus bone born bottle bowel boy brace
  brady brain break breath breathe bring broke broken brought bruise burn bus
  bvm bystander cabg cad calcium call calm came cancel cancer cannula cao caox
  cap capacity capno car cardiac cardizem care carry case catch cath catheter
  caucasian caught cause cell center certificate chair change charge chart check
  chest child children choke chronic city claim clammy class clean clear clinic
  close cocaine code cold collapse collar coma combative come comfort
  comfortable command community complain complaint complete compliant compress
  concern concur confirm confuse conscious consent consider consult contact
  contin continue control cool cooperative copd copy cot couch cough coumadin
  count county cover covid cpap crackles cramp crash crew critical crown cry
  cuff current cut cva daily date day dead deaf deal decease decide decision
  decline decrease defer delay deliver demand dementia deny depart department
  describe device dextrose diabetes diabetic diagnose dialysis diarrhea die
  difficult dilaudid diltiazem dinner direct directive discharge discomfort
  discover discuss disease dispatch distal distress dizzy dka dni dnr doa dob
  document dog done door dosage dose drank draw dress drink drip drive driver
  drool drop drove drown drowsy drug drunk dry duoneb duty ear earlier early eat
  ecg ed edema eeg ekg elbow elderly elevate eliquis else email emergency emesis
  empty ems emt end engine english enroute enter entry epi epipen episode equal
  er escort esrd establish estimate eta etco etoh ett evaluate evening event
  exam examine exit exp expect experience expire explain express extremity
  extricate eye face facial facility fail faint fall fallen family fast fatigue
  febrile feed feel feet fell felt female fentanyl fever fibrillation fight fill
  find fine finger finish fire first five flag flank floor flow flu fluid flush
  fly follow food foot force forgot form found four fracture friday front full
  further gait gasp gave gcs general gerd get gi girl give given glucagon
  glucose go goes gone good got grab grant grip ground group guard gunshot
  gurney haldol half hand handoff happen head headache health healthy hear heard
  heart heat heavy held help hemorrhage heparin heroin high hip hispanic
  historian history hit hiv hold home hospice hospital hot hour house hpi hurt
  ibuprofen ice icu id iddm identify igel ill im immobilize improve incident
  include increase indicate infant inferior info inform information ingest
  inhaler initial initiate inject injure injury inr insert insist instruct
  insulin intact interpret interview intubate involve io irregular iv ivp jaw
  join jump keep keppra kept ketamine ketorolac kick kidney kitchen knee knew
  knock know known labor lac laceration laid language lasix last late later
  lateral lay lead learn leave left leg let lethargic level lidocaine lie life
  lift light like limb limit limp line lip list listen little live liver lkw
  load loc locate lock look lose loss lost low lower lucas lunch lung lying made
  magnesium main maintain make male man manage manual map mask meal mean measure
  med medical medication medicine meet member memorial mental mention mercy met
  metformin meth methadone methodist mi middle migraine mild minor minute miss
  moan moderate moi molst monday monitor month morning morphine motor motrin
  mouth move mrn much multiple mva mvc naloxone name narcan nasal nausea nearby
  neb neck need neg negative nerve neuro new newborn niddm night nine nitro
  nitroglycerin nka nkda noise non norco normal nose note nothing notice notify
  npa nstemi numb number obese object observe obtain obvious occur od offer
  office often ok okay old older oldest onboard ondansetron one onset opa open
  opioid opqrst oral order orient overdose oxycodone oxygen pace pacemaker pacer
  pack pad pain pale palpate panic paper paperwork paralysis part pass passenger
  past pe pea pearl ped pediatric peds peep pelvis people percocet perform perl
  permission perrl perrla person phone physical pick pill pin pink place plan
  plavix play pmh po poa point poison police polst poor pos position positive
  possible post posterior pov power prednisone prefer pregnant prep prepare
  prescribe presence present pressure prevent previous primary print prior
  probable problem prone pronounce proper protocol provide provider proximal
  psych pull pulse pump pupil purple push put question quick quiet ra radial
  radio raise rales ran range rapid rash rate re reach react read ready realize
  reason reassess recall receive recent recheck recliner recommend record
  recover red reduce refer refusal refuse regain regard regional regular relate
  relay release relief remain remember remove renal repeat reply report request
  require rescue reside residence resident resist resolve resp respiratory
  respond response rest restless restrain result resume resuscitate retrieve
  return review rhonchi rhythm rib ride right risk road rode roi roll rom room
  rosc rouse route run safe sah said saline sample sat saturday saw say scale
  scene school score scream seat second secure sedate see seem seen seize
  seizure self send sent sepsis septic set seven several severe shake shallow
  shock shook shortness shot shoulder show shower sick side sign signature sinus
  sit site six size skin sleep sleepy slept slid slip slow slump slur small
  smell smoke snore sob sober sodium soft someone sore sound spanish speak
  speech spell spinal spine splint spo spoke spoken ssn stab stable staff stair
  stand standby start state station status stay stemi step stiff sting stomach
  stood stop stretcher stridor strike stroke struck stuck stung suction sudden
  suffer sugar suggest suicidal suicide sulfa sulfate sunday supine supply
  support sure surgery suspect swallow sweat swell swollen symptom syncope
  syndrome system table tach tachy take taken talk teach team tel tell temp ten
  tender terminate test thank thigh think third thought threaten three threw
  throat throw thursday tia time tire today toddler toe toilet told tolerate
  tonight took toradol total touch tourniquet toxic track traffic transfer
  translate transport trap trauma travel treat tremor triage trip tripod trouble
  truck try tube tuesday turn twice twin twist two tylenol type unable
  unavailable unaware unconscious understand understood unit university unk
  unknown unrestrained unsteady unsure update upper upright upset urge urine use
  usual uti vaginal valium vehicle ventilate verbal verbalize verify versed vfib
  visible vision visit vital voice vomit vtach wait wake walk want warfarin warm
  warn watch water weak wear wednesday week weigh weight well went wet
  wheelchair wheeze wide wish withdraw witness woke woken woman word wore work
  worn worry worse worsen wound wrap wrist write written wrote xanax xarelto
  year yell yesterday yo yof yom younger youngest zofran
`);

const INFLECTION = /(?:ies|ied|e?s|'?e?d|ing|ly|ment)$/;

/** Endings of English and medical terms that few names share. */
const TERM_SUFFIX =
  /..(?:[ts]ions?|ness|ments?|ful|less|ous|ive|[ai]ble|[aeoy][tmnrl]ic|[cxg]ic|itis|osis|[ae]mia|cardia|pnea|algia|ology|ologist|ectomy|otomy|ical|ictal|ated|ized|ating|olol|pril|sartan|statin|[ae]z[eo][lp]am|cillin|mycin|azole|phrine|pine|amine)$/;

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
