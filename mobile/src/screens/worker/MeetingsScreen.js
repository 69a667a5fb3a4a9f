import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import SelfCheckCard from "../../components/interviews/SelfCheckCard";
import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import MeetingBookings from "../../components/meetings/MeetingBookings";
import MeetingCard from "../../components/meetings/MeetingCard";
import Button from "../../components/ui/Button";
import Notice from "../../components/ui/Notice";
import SectionHeading from "../../components/ui/SectionHeading";
import StateMessage from "../../components/ui/StateMessage";
import { useWorkerMeetings } from "../../hooks/useMeetings";
import { useCurrentUser } from "../../hooks/useSession";
import { useWorker } from "../../hooks/useWorkers";
import { formatDate } from "../../utils/formatDates";
import { formatMeetingDueDate } from "../../utils/meetings";

export default function MeetingsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const navigation = useNavigation();
  const worker = useWorker(user.id).data;
  const dueDate = worker?.meetingDueDate;
  const query = useWorkerMeetings(user.id);
  const notBookedMessage = dueDate
    ? formatMeetingDueDate(dueDate, "meetings:willBeArranged")
    : t(worker?.supportEndedOn ? "home:supportEnded" : "meetings:notBooked");

  const header = (
    <>
      <SectionHeading title={t("meetings:next")} />
      <MeetingBookings workerId={user.id} empty={<Notice icon="calendar" message={notBookedMessage} />} />
      {worker && <SelfCheckCard worker={worker} />}
      <SectionHeading title={t("meetings:past")} />
    </>
  );

  function renderMeeting({ report, ...meeting }) {
    return (
      <MeetingCard meeting={meeting}>
        {report && (
          <Notice
            icon="shield-checkmark"
            message={t("meetings:reportedTo", {
              authority: report.authority,
              date: formatDate(report.filedAt),
            })}
          />
        )}
        {meeting.workerInterview && (
          <Button
            variant="tonal"
            icon="clipboard-outline"
            label={t("interviews:myAnswers")}
            onPress={() => navigation.navigate("InterviewDetail", { meetingId: meeting.id, kind: "worker" })}
          />
        )}
      </MeetingCard>
    );
  }

  return (
    <Screen title={t("meetings:title")} eyebrow={user.orgName}>
      <ListBody
        query={query}
        header={header}
        empty={<StateMessage icon="chatbubbles" message={t("meetings:workerEmpty")} />}
        renderRecord={renderMeeting}
      />
    </Screen>
  );
}
