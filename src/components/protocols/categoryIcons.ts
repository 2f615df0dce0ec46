import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Bone from 'lucide-react-native/icons/bone';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Syringe from 'lucide-react-native/icons/syringe';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import Venus from 'lucide-react-native/icons/venus';
import Wind from 'lucide-react-native/icons/wind';

/** Agencies name their own categories. The first matching pattern wins. */
const ICON_PATTERNS: [RegExp, LucideIcon][] = [
  [/pa?ediatric|\bpeds\b|neonat/i, Baby],
  [/obstetric|\bob\b|gyn/i, Venus],
  [/cardi|resus/i, HeartPulse],
  [/resp|airway/i, Wind],
  [/trauma/i, Bone],
  [/neuro|behavior/i, Brain],
  [/\btox|poison|overdose/i, FlaskConical],
  [/environment/i, ThermometerSun],
  [/medication|drug|pharma|formulary/i, Pill],
  [/procedure|skill/i, Syringe],
  [/medical/i, Stethoscope],
];

export function getCategoryIcon(category: string): LucideIcon {
  return (
    ICON_PATTERNS.find(([pattern]) => pattern.test(category))?.[1] ?? BookOpen
  );
}
