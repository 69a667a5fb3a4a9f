import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { useActivePair } from "../../hooks/useBuddyPairs";
import { useIsDueDatePending } from "../../hooks/useOutbox";
import { useCurrentUser } from "../../hooks/useSession";
import { getCountryName } from "../../utils/countries";
import { formatDate, formatFullDate } from "../../utils/formatDates";
import { formatDueCountdown, getMeetingUrgency } from "../../utils/meetingDue";
import { joinDetails } from "../../utils/text";
import { needsArrivalConfirmation } from "../../utils/workerLifecycle";
import SyncTag from "../outbox/SyncTag";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import HeroCallout from "../ui/HeroCallout";
import HeroPanel from "../ui/HeroPanel";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";

const URGENCY_ICONS = {
  overdue: { icon: "alert-circle", iconColor: "onPrimaryDanger" },
  due_soon: { icon: "time", iconColor: "onPrimaryWarning" },
  on_track: { icon: "checkmark-circle", iconColor: "onPrimarySuccess" },
};

function MeetingCallout({ worker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDueDatePending = useIsDueDatePending(worker.id);
  const dueDate = worker.meetingDueDate;
  const label = t("duties:staffNames.meeting");
  const renderButton = (routeName, buttonLabel) => (
    <Button
      variant="onPrimary"
      label={buttonLabel}
      style={styles.button}
      onPress={() => navigation.navigate(routeName, { workerId: worker.id })}
    />
  );
  const recordButton = renderButton("MeetingForm", t("meetings:recordShort"));

  if (isDueDatePending)
    return (
      <HeroCallout
        icon="cloud-upload"
        label={label}
        value={t("workersOffice:dueDatePending")}
        action={recordButton}
      />
    );
  if (!dueDate)
    return (
      <HeroCallout
        icon="help-circle"
        label={label}
        value={t("workersOffice:needsArrivalDate")}
        action={renderButton("WorkerForm", t("common:add"))}
      />
    );
  return (
    <HeroCallout
      {...URGENCY_ICONS[getMeetingUrgency(dueDate)]}
      label={t("workersOffice:meetingDueOn", { date: formatDate(dueDate) })}
      value={formatDueCountdown(dueDate)}
      action={recordButton}
    />
  );
}

export default function CaseSummaryPanel({ worker }) {
  const { t } = useTranslation();
  const { employmentStatus, arrivalDate } = worker;
  const { orgName } = useCurrentUser();
  const activePair = useActivePair(worker.id);

  function describeStatus() {
    // The server sets the status, so a worker who is still in the outbox has none.
    if (!employmentStatus) return t("workersOffice:newWorker");
    if (arrivalDate && employmentStatus === "employed")
      return t("workersOffice:employedSince", { date: formatFullDate(arrivalDate) });
    if (arrivalDate && employmentStatus === "pre_entry" && !needsArrivalConfirmation(worker))
      return t("workersOffice:arrivesOn", { date: formatFullDate(arrivalDate) });
    return t(`workersOffice:statuses.${employmentStatus}`);
  }

  return (
    <HeroPanel>
      <Row isWrapping>
        <Avatar name={worker.displayName} userId={worker.id} size={52} isOnPrimary />
        <TitleBlock
          isOnPrimary
          title={describeStatus()}
          subtitle={joinDetails(
            getCountryName(worker.nationality),
            worker.employerName !== orgName && worker.employerName,
            activePair && t("lifecycleOffice:buddyName", { name: activePair.supporterName }),
          )}
        />
        <SyncTag record={worker} />
      </Row>
      {worker.supportEndedOn ? (
        <HeroCallout
          icon="exit"
          label={t(`lifecycleOffice:end.reasons.${worker.supportEndReason}`)}
          value={formatFullDate(worker.supportEndedOn)}
        />
      ) : (
        <MeetingCallout worker={worker} />
      )}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.md } });
