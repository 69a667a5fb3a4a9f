import { useJobChangeCases } from "../../hooks/useJobChangeCases";
import QueryContent from "../ui/QueryContent";

import JobChangeCases from "./JobChangeCases";

export default function WorkerJobChange({ workerId }) {
  return (
    <QueryContent query={useJobChangeCases(workerId)} isInline skeletonRowCount={1}>
      {(cases) => <JobChangeCases cases={cases} />}
    </QueryContent>
  );
}
