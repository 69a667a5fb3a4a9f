import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { DUTY_ICONS } from "../../constants/duties";
import { useWorkerMeetings } from "../../hooks/useMeetings";
import SelfCheckSummary from "../interviews/SelfCheckSummary";
import Notice from "../ui/Notice";
import QueryContent from "../ui/QueryContent";
import SectionHeading from "../ui/SectionHeading";
import StateMessage from "../ui/StateMessage";

import MeetingBookings from "./MeetingBookings";
import MeetingCard from "./MeetingCard";
import MeetingStateTag from "./MeetingStateTag";

export default function MeetingsTab({ worker: { id: workerId, supportEndedOn } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useWorkerMeetings(workerId);
  const openBookingForm = () =>
    navigation.navigate("TaskCreate", { workerId, category: "meeting", templateKey: "regular" });
  const notBookedMessage = t(supportEndedOn ? "workersOffice:statuses.departed" : "meetings:notBooked");

  function renderMeetings(meetings) {
    if (meetings.length === 0)
      return (
        <StateMessage
          icon={DUTY_ICONS.meeting}
          title={t("workersOffice:noMeetingYet")}
          message={t("meetings:staffEmpty")}
        />
      );
    return meetings.map((meeting) => (
      <MeetingCard
        key={meeting.id}
        meeting={meeting}
        onPress={() => navigation.navigate("MeetingDetail", { workerId, meetingId: meeting.id })}
      >
        <MeetingStateTag meeting={meeting} />
      </MeetingCard>
    ));
  }

  return (
    <>
      <SectionHeading
        title={t("meetings:next")}
        actionLabel={t("meetings:book")}
        onAction={supportEndedOn ? undefined : openBookingForm}
      />
      <MeetingBookings
        workerId={workerId}
        empty={<Notice tone="neutral" icon="calendar-outline" message={notBookedMessage} />}
      />
      <SelfCheckSummary workerId={workerId} />
      <SectionHeading
        title={t("meetings:past")}
        actionLabel={t("meetings:recordAction")}
        onAction={() => navigation.navigate("MeetingForm", { workerId })}
      />
      <QueryContent query={query} skeletonRowCount={2}>
        {renderMeetings}
      </QueryContent>
    </>
  );
}
