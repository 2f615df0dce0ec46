"""Protocols for tests. Not for clinical use."""

SEIZURES = """\
## Assessment

Note when the seizure began. Check blood glucose.

## Treatment

1. Without vascular access give midazolam 0.2 mg/kg IM, maximum 10 mg.
2. With vascular access give lorazepam 0.1 mg/kg IV, maximum 4 mg.
"""

CHEST_PAIN = """\
## Signs and symptoms

Pressure, or burning chest pain. Burning in the jaw or the arm.

## Differential

Reflux, rib fracture, burns.

## Treatment

1. Give aspirin 324 mg.
2. Give nitroglycerin 0.4 mg SL.

## Contraindications

Withhold nitroglycerin after sildenafil.
"""

BRADYCARDIA = """\
## Adult

### Treatment

Give atropine 1 mg IV.

## Pediatric

### Treatment

Give atropine 0.02 mg/kg IV.
"""

BODY_BY_TITLE = {
    "Seizures": SEIZURES,
    "Chest Pain": CHEST_PAIN,
    "Bradycardia": BRADYCARDIA,
    "Cardiac Arrest, Adult": "Give epinephrine 1 mg IV and amiodarone 300 mg. Pads cause burns.",
    "Cardiac Arrest, Pediatric": "Give epinephrine 0.01 mg/kg IV.",
    "Stroke": "Record the time last known well. Transport to a stroke center.",
    "Hypoglycemia": "Give dextrose 25 g IV.",
}
