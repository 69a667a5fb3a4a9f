import { useStudyResources } from "../../hooks/useStudyResources";
import ListBody from "../layout/ListBody";
import StateMessage from "../ui/StateMessage";

import StudyResourceCard from "./StudyResourceCard";

export default function StudyResourceList({ header, emptyMessage, renderAction }) {
  return (
    <ListBody
      query={useStudyResources()}
      header={header}
      empty={<StateMessage icon="library" tone="japanese" message={emptyMessage} />}
      renderRecord={(record) => <StudyResourceCard studyResource={record} action={renderAction?.(record)} />}
    />
  );
}
