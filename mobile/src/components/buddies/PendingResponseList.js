import { useTranslation } from "react-i18next";

import { acceptAccompanyRequest, declineAccompanyRequest } from "../../hooks/useAccompanyRequests";
import { acceptBuddyPair, closePairProposal } from "../../hooks/useBuddyPairs";
import {
  describePairedWorker,
  getRequestIcon,
  getRequestNote,
  getRequestTitle,
  listActivePairs,
  sortByDate,
} from "../../utils/buddies";
import { formatDateTime } from "../../utils/formatDates";
import SectionHeading from "../ui/SectionHeading";
import StateMessage from "../ui/StateMessage";

import PendingResponseCard from "./PendingResponseCard";

export default function PendingResponseList({ pairs, requests }) {
  const { t } = useTranslation();
  const proposals = pairs.filter((pair) => pair.status === "requested");
  const pendingRequests = sortByDate(requests.filter((request) => request.status === "pending"));
  const pendingCount = proposals.length + pendingRequests.length;

  function renderRequest(request) {
    const pair = listActivePairs(pairs).find(({ workerId }) => workerId === request.workerId);
    const facts = [
      { icon: getRequestIcon(request), text: getRequestTitle(request) },
      { icon: "calendar", text: formatDateTime(request.date) },
      { icon: "location", text: request.meetingPoint },
      { icon: "chatbox", text: getRequestNote(request) },
    ];
    return (
      <PendingResponseCard
        key={request.id}
        record={request}
        subtitle={pair && describePairedWorker(pair)}
        facts={facts}
        onAccept={() => acceptAccompanyRequest(request)}
        onDecline={() => declineAccompanyRequest(request)}
      />
    );
  }

  if (pendingCount === 0) return <StateMessage icon="cafe" message={t("buddyOffice:home.nothingPending")} />;
  return (
    <>
      <SectionHeading
        title={t("buddyOffice:home.pending")}
        caption={t("buddyOffice:home.pendingCount", { pendingCount })}
      />
      {proposals.map((pair) => (
        <PendingResponseCard
          key={pair.id}
          record={pair}
          subtitle={describePairedWorker(pair)}
          facts={[{ icon: "heart", text: t("buddyOffice:home.proposal") }]}
          onAccept={() => acceptBuddyPair(pair)}
          onDecline={() => closePairProposal(pair)}
        />
      ))}
      {pendingRequests.map(renderRequest)}
    </>
  );
}
