import Tag from "../ui/Tag";

export default function AnswerTag({ hasProblem, label }) {
  return hasProblem ? (
    <Tag tone="danger" icon="alert-circle" label={label} />
  ) : (
    <Tag tone="success" icon="checkmark-circle" label={label} />
  );
}
