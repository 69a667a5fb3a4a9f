import { useNavigation } from "@react-navigation/native";

import { getRequestIcon, getRequestTitle, sortByDate } from "../../utils/buddies";
import { formatDateTime } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";
import SectionHeading from "../ui/SectionHeading";

import RequestStatusTag from "./RequestStatusTag";

/** A heading over rows that open accompaniment requests. Renders nothing without `requests`. */
export default function RequestSection({ title, requests, showsWorker }) {
  const navigation = useNavigation();
  if (requests.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {sortByDate(requests).map((request) => (
          <ListRow
            key={request.id}
            icon={getRequestIcon(request)}
            title={getRequestTitle(request)}
            subtitle={joinDetails(formatDateTime(request.date), showsWorker && request.workerName)}
            trailing={<RequestStatusTag request={request} />}
            onPress={() => navigation.navigate("AccompanyRequest", { requestId: request.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
