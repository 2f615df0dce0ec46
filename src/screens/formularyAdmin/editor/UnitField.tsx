import { Chip, Field, Row } from '../../../components';
import type { DoseUnit } from '../../../domain/dosing/formulary';

interface Props {
  label: string;
  units: readonly DoseUnit[];
  value: DoseUnit;
  onChange: (unit: DoseUnit) => void;
}

export function UnitField({ label, units, value, onChange }: Props) {
  return (
    <Field label={label}>
      <Row gap="sm" isWrapping style={{ rowGap: 0 }}>
        {units.map((unit) => (
          <Chip
            key={unit}
            label={unit}
            isSelected={unit === value}
            onPress={() => onChange(unit)}
          />
        ))}
      </Row>
    </Field>
  );
}
