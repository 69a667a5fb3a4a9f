import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useTaskBriefing } from "../../hooks/useBriefings";
import { combineQueries } from "../../hooks/useCachedQuery";
import { useWorker } from "../../hooks/useWorkers";
import QueryGate from "../layout/QueryGate";
import StateScreen from "../layout/StateScreen";
import StateMessage from "../ui/StateMessage";

/** Loads the route's briefing and its worker, then shows the screen that `children(briefing, worker)` returns. */
export default function SignatureGate({ title, children }) {
  const { t } = useTranslation();
  const { params } = useRoute();
  const query = combineQueries([useTaskBriefing(params), useWorker(params.workerId)], (briefing, worker) => ({
    briefing,
    worker,
  }));
  const emptyScreen = (
    <StateScreen title={title}>
      <StateMessage icon="document-text" message={t("interviews:noRecord")} />
    </StateScreen>
  );
  return (
    <QueryGate query={query} title={title}>
      {({ briefing, worker }) => (briefing ? children(briefing, worker) : emptyScreen)}
    </QueryGate>
  );
}
