import { ChoiceCard, Sheet, Stack } from '../../components';

interface Props<Value> {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Chooses one of a few options with a single tap. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: Props<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack gap="sm" role="radiogroup">
        {options.map((option) => (
          <ChoiceCard
            key={option.label}
            title={option.label}
            isSelected={option.value === value}
            onSelect={() => {
              onSelect(option.value);
              onClose();
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
