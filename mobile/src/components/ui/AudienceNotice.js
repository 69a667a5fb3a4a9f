import Notice from "./Notice";

/** Says who can see a record or what is typed. */
export default function AudienceNotice({ message }) {
  return <Notice tone="neutral" icon="eye-outline" message={message} />;
}
