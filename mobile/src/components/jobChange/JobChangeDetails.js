import { useCurrentUser } from "../../hooks/useSession";
import FailedChanges from "../outbox/FailedChanges";

import CandidateSection from "./CandidateSection";
import JobChangeActions from "./JobChangeActions";
import JobChangeSummary from "./JobChangeSummary";
import ProcedureSection from "./ProcedureSection";
import ReferenceLetterRow from "./ReferenceLetterRow";

export default function JobChangeDetails({ jobChange }) {
  const isStaff = useCurrentUser().role === "staff";
  const canEdit = isStaff && jobChange.status === "open";
  return (
    <>
      <FailedChanges recordId={jobChange.id} />
      <JobChangeSummary jobChange={jobChange}>
        {isStaff && <JobChangeActions jobChange={jobChange} />}
      </JobChangeSummary>
      <ReferenceLetterRow jobChange={jobChange} canEdit={canEdit} />
      <CandidateSection jobChange={jobChange} canEdit={canEdit} />
      <ProcedureSection jobChange={jobChange} canEdit={canEdit} />
    </>
  );
}
