import { type IdentifierSpan, mergeSpans } from './identifierSpan';
import { findAddresses } from './rules/addresses';
import { findAges } from './rules/ages';
import { findEmailAddresses, findPhoneNumbers } from './rules/contacts';
import { findDates } from './rules/dates';
import { findNames } from './names/findNames';
import { findRecordNumbers } from './rules/recordNumbers';

/** Of two spans with the same start, the earlier finder decides the kind. */
const SPAN_FINDERS = [
  findEmailAddresses,
  findDates,
  findPhoneNumbers,
  findRecordNumbers,
  findAddresses,
  findAges,
  findNames,
];

/** Replaces typographic characters one for one, so offsets stay valid. */
function normalizePunctuation(text: string): string {
  return text
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\t\u00a0\u2000-\u200a\u202f]/g, ' ')
    .replace(/[\u2018\u2019]/g, "'");
}

/** Returns the likely identifiers in `text`, sorted and without overlaps. */
export function findIdentifiers(text: string): IdentifierSpan[] {
  const normalizedText = normalizePunctuation(text);
  return mergeSpans(
    SPAN_FINDERS.flatMap((findSpans) => findSpans(normalizedText)),
  );
}
