import { useTranslation } from "react-i18next";

import { toJapanTime } from "../../utils/dates";
import { formatFullDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";
import Typography from "../ui/Typography";

/** A held meeting. A pressable card shortens the summary. */
export default function MeetingCard({ meeting, onPress, children }) {
  const { t } = useTranslation();
  const attendeeNames = meeting.attendees.map((role) =>
    role === "worker" ? meeting.workerName : t("meetings:attendees.supervisor"),
  );
  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile icon="calendar" tone="meeting" />
        <TitleBlock
          title={`${formatFullDate(meeting.heldAt)} ${toJapanTime(meeting.heldAt)}`}
          subtitle={joinDetails(...attendeeNames, meeting.recordedByName)}
        />
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Row>
      {meeting.summary ? (
        <Typography selectable={!onPress} numberOfLines={onPress && 2}>
          {meeting.summary}
        </Typography>
      ) : null}
      {children}
    </Card>
  );
}
