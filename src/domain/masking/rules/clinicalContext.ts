import { type Candidate, joinAlternatives } from './patternRule';

/** Single letters that also abbreviate words (`L` for left) are not listed. */
const UNIT = joinAlternatives(String.raw`
  mg mcg ug µg gm grams? kg kgs kilos? lbs? pounds? oz ml mls cc ccs liters?
  lpm l/min meq mmol units? iu joules? ma mv ms msec mmhg cmh2o mm cm ft feet
  foot inch(?:es)? yards? yds? meters? miles? mph bpm ppm psi gtts? degrees?
  percent mins? minutes? secs? seconds hours? days? wks? weeks? months?
  times doses? tabs? tablets? pills? puffs? sprays? attempts? rounds? shocks?
  breaths? beats? steps? ns saline
`);

const UNIT_SUFFIX = new RegExp(
  String.raw`^(?: ?(?:%|°|[ju](?![\w./'])|[ju]\.(?! ?\w))|[ -]?${UNIT}\b(?!:|\.? ?#))`,
  'i',
);

const MEASUREMENT_NAME = joinAlternatives(String.raw`
  vitals? vs v/s bps? b/p [sd]bp nibp map pressures? hr heart_rate pulses?
  rates? rr resps? respirations? spo2 sao2 sats? o2 etco2 co2 capno\w{0,7} bgl
  bg bs cbg fsbs glucose sugars? temps? gcs glasgow apgars? pupils? peep bipap
  cpap vent settings? peak_flows? pefr? tidal_volumes? qrs qtc? intervals?
  shock(?:s|ed)? defib\w{0,9} cardiover\w{1,4} joules energy paced pacing
  adenosine adenocard amio\w{0,6} epi\w{0,8} heparin bolus(?:es)? fluids? doses?
  platelets? plts? wbc h[&/]h hcg ck cpk bnp viral_load odometer mileage miles times
  ribs? leads? gauge sizes? ett? tube mmse moca nihss
`);

const LINK_WORD = joinAlternatives(`
  of was were is are at to then and from now given x\\d trend(?:ed|ing)?
  scores? readings? values? count level went ranged? serial iv ivp
`);

const MEASUREMENT_PREFIX = new RegExp(
  String.raw`\b${MEASUREMENT_NAME}(?:[ :=(]{1,3}${LINK_WORD}){0,3}[ :=(~-]{0,3}(?:\d[\d/.]{0,8},? ){0,3}$`,
  'i',
);

export function hasUnit({ after }: Candidate): boolean {
  return UNIT_SUFFIX.test(after);
}

/** True when a unit follows the value or a measurement name precedes it. */
export function isMeasurement(candidate: Candidate): boolean {
  return hasUnit(candidate) || MEASUREMENT_PREFIX.test(candidate.before);
}
