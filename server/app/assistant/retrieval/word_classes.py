"""Classes of terms that say how a question is asked, and not what it is about."""

from app.assistant.retrieval.terms import extract_term_set

STOP_TERMS = extract_term_set(
    """a, about, after, again, all, also, am, an, and, any, anything, are, as, at, be, because,
    been, before, being, but, by, can, cannot, cant, could, did, didnt, do, does, doesnt, doing,
    dont, down, during, for, from, get, getting, go, going, got, had, has, have, having, he, her,
    here, hes, him, himself, herself, his, how, i, if, im, in, into, is, isnt, it, its, ive, just,
    know, like, may, me, might, must, my, need, no, not, now, of, off, ok, okay, on, or, our, out,
    over, per, please, say, says, shall, she, shes, should, shouldnt, so, some, someone, something,
    still, tell, than, that, the, their, them, then, there, these, they, think, this, those, to,
    too, up, us, very, want, was, we, went, were, what, whats, when, where, which, while, who, why,
    will, with, without, wont, would, you, your, patient, pt, guy, lady, man, woman, male, female,
    yo, old, year, yr, month, mo, week, day, kg, lb, lbs, pound, denies, w, s, e"""
)

DOSE_TERMS = extract_term_set(
    "dose, much, maximum, mg, mcg, ml, amount, give, administer, repeat, often, rate"
)

# These refine the choice of a section, but never select a protocol.
GENERIC_TERMS = DOSE_TERMS | extract_term_set(
    """treatment, treat, manage, care, protocol, guideline, procedure, medication, use, start, put,
    step, next, first, second, best, option, indication, contraindication, criteria, consider,
    side, effect, route, sign, symptom, assess, history, emergency, general, suspected, possible,
    severe, many, long, time, work, help, make, take, keep, look, right, left, minute, hour, adult,
    pediatric, summary, summarize, explain, show, recommend, include, medical, ems, good, bad,
    caution, precaution, safe, allowed, required, reference, new, found, feel, thing, else,
    stand, mean, target, goal, aim, way, really, today, fine, currently, appropriate, correct"""
)

NEGATION_TERMS = extract_term_set("no, denies, without, non")


def is_topic_term(term: str) -> bool:
    return term not in STOP_TERMS and term not in GENERIC_TERMS and not is_number(term)


def is_number(term: str) -> bool:
    return term.replace(".", "").isdigit()
