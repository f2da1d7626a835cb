import Column from '@/components/ui/Column';
import ListRow from '@/components/ui/ListRow';

import SheetModal from './SheetModal';

export default function OptionsModal({ visible, title, options, value, onSelect, onClose }) {
  function handleSelect(option) {
    onSelect(option.value);
    onClose();
  }

  return (
    <SheetModal visible={visible} title={title} onClose={onClose}>
      <Column role="radiogroup" gap="sm">
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            icon={option.icon}
            avatarName={option.avatarName}
            title={option.label}
            subtitle={option.description}
            checked={option.value === value}
            onPress={() => handleSelect(option)}
          />
        ))}
      </Column>
    </SheetModal>
  );
}
