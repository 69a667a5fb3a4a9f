import { useTranslation } from "react-i18next";

import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import MeetingBookings from "../../components/meetings/MeetingBookings";
import MeetingCard from "../../components/meetings/MeetingCard";
import Notice from "../../components/ui/Notice";
import SectionHeading from "../../components/ui/SectionHeading";
import StateMessage from "../../components/ui/StateMessage";
import { useWorkerMeetings } from "../../hooks/useMeetings";
import { useCurrentUser } from "../../hooks/useSession";
import { useWorker } from "../../hooks/useWorkers";
import { formatDate } from "../../utils/formatDates";

export default function MeetingsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const dueDate = useWorker(user.id).data?.meetingDueDate;
  const query = useWorkerMeetings(user.id);
  const notBookedMessage = dueDate
    ? t("meetings:willBeArranged", { date: formatDate(dueDate) })
    : t("meetings:notBooked");

  const header = (
    <>
      <SectionHeading title={t("meetings:next")} />
      <MeetingBookings workerId={user.id} empty={<Notice icon="calendar" message={notBookedMessage} />} />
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
