import Icon from "./Icon";
import ListRow from "./ListRow";

export default function CheckboxRow({ label, description, isChecked, onChange }) {
  return (
    <ListRow
      isCompact
      hasHaptics
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <Icon
          name={isChecked ? "checkbox" : "square-outline"}
          size={26}
          color={isChecked ? "primary" : "placeholder"}
        />
      }
      title={label}
      subtitle={description}
      trailing={null}
      onPress={() => onChange(!isChecked)}
    />
  );
}
