import RadioRow from '@/components/common/RadioRow';
import Sheet from '@/components/common/Sheet';

type Props<Choice> = {
  title: string;
  choices: readonly Choice[];
  chosen: Choice;
  labelOf: (choice: Choice) => string;
  onChoose: (choice: Choice) => void;
  onClose: () => void;
};

export default function ChoiceSheet<Choice extends string>({
  title,
  choices,
  chosen,
  labelOf,
  onChoose,
  onClose,
}: Props<Choice>) {
  function handleChoose(choice: Choice) {
    onClose();
    onChoose(choice);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {choices.map(choice => (
        <RadioRow
          key={choice}
          label={labelOf(choice)}
          isSelected={choice === chosen}
          onPress={() => handleChoose(choice)}
        />
      ))}
    </Sheet>
  );
}
