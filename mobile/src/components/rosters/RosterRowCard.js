import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getCountryName } from "../../utils/countries";
import { countDaysUntil } from "../../utils/dates";
import { formatFullDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import Card from "../ui/Card";
import CheckboxRow from "../ui/CheckboxRow";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import TitleBlock from "../ui/TitleBlock";
import Typography from "../ui/Typography";

const STATUS_STYLES = {
  new: { tone: "success", icon: "add-circle" },
  existing: { tone: "neutral", icon: "checkmark-done" },
  unsure: { tone: "warning", icon: "help-circle" },
  invalid: { tone: "danger", icon: "alert-circle" },
};

/** Returns `[field, text]` for each optional value that the row has. */
function listOptionalValues(worker, residence) {
  const formatOptionalDate = (date) => date && formatFullDate(date);
  return Object.entries({
    arrival_date: formatOptionalDate(worker.arrivalDate),
    imported_last_meeting_date: formatOptionalDate(worker.importedLastMeetingDate),
    employer_name: worker.employerName,
    supervisor_name: worker.supervisorName,
    email: worker.email,
    phone: worker.phone,
    residence_app_date: formatOptionalDate(worker.residenceAppDate),
    birth_date: formatOptionalDate(residence?.birthDate),
    card_expiry_date: formatOptionalDate(residence?.cardExpiryDate),
  }).filter(([, text]) => text);
}

function RosterRowValues({ row: { worker, residence, meetingDueDate } }) {
  const { t } = useTranslation();
  const isOverdue = meetingDueDate && countDaysUntil(meetingDueDate) < 0;
  return (
    <View>
      {listOptionalValues(worker, residence).map(([field, text]) => (
        <Row key={field} isSpread>
          <Typography variant="secondary">{t(`rostersOffice:fields.${field}`)}</Typography>
          <Typography variant="secondary" color="text">
            {text}
          </Typography>
        </Row>
      ))}
      <Row isSpread>
        <Typography variant="secondary">{t("rostersOffice:nextMeetingDue")}</Typography>
        <Typography variant="badge" color={isOverdue ? "danger" : "primary"}>
          {meetingDueDate
            ? joinDetails(formatFullDate(meetingDueDate), isOverdue && t("workersOffice:filters.overdue"))
            : t("workersOffice:needsArrivalDate")}
        </Typography>
      </Row>
    </View>
  );
}

export default function RosterRowCard({ row, isConfirmed, onToggleConfirmed }) {
  const { t } = useTranslation();
  const { worker } = row;
  const status = row.status === "unsure" && isConfirmed ? "new" : row.status;
  return (
    <Card>
      <Row isWrapping>
        <TitleBlock
          title={row.displayName || t("rostersOffice:noName")}
          subtitle={joinDetails(
            t("rostersOffice:row", { number: row.rowNumber }),
            worker && getCountryName(worker.nationality),
            worker && t(`common:languages.${worker.language}`),
          )}
        />
        <Tag {...STATUS_STYLES[status]} label={t(`rostersOffice:statuses.${status}`)} />
      </Row>
      {worker && status !== "existing" && <RosterRowValues row={row} />}
      {row.errors.map((error) => (
        <Typography key={error.field} variant="secondary" color="danger">
          {error.message}
        </Typography>
      ))}
      {row.matchNote && (
        <Notice tone={row.status === "unsure" ? "warning" : "neutral"} message={row.matchNote} />
      )}
      {row.status === "unsure" && (
        <CheckboxRow
          label={t("rostersOffice:addAsNew")}
          isChecked={isConfirmed}
          onChange={onToggleConfirmed}
        />
      )}
    </Card>
  );
}
