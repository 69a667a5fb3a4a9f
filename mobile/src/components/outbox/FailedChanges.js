import { useOutboxEntries } from "../../hooks/useOutbox";

import OutboxEntryCard from "./OutboxEntryCard";

/** On a record's detail screen: each rejected change of that record, with its reason and the choices. */
export default function FailedChanges({ recordId }) {
  const failedEntries = useOutboxEntries().filter(
    (entry) => entry.status === "failed" && entry.recordId === recordId,
  );
  return failedEntries.map((entry) => <OutboxEntryCard key={entry.id} entry={entry} />);
}
