import RowGroup from "../ui/RowGroup";

import GapRow from "./GapRow";

/** `header` is an optional first row. */
export default function WorkerGapsCard({ worker, header }) {
  return (
    <RowGroup>
      {header}
      {worker.gaps.map((gap) => (
        <GapRow key={`${gap.kind}:${gap.recordId}`} workerId={worker.id} gap={gap} />
      ))}
    </RowGroup>
  );
}
