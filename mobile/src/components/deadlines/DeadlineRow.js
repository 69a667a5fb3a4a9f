import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import ListRow from "../ui/ListRow";
import Row from "../ui/Row";

import DeadlineTag from "./DeadlineTag";

const ICONS = {
  breach: "flag",
  contract_end: "exit",
  employment_difficulty: "briefcase",
  support_plan_change: "swap-horizontal",
  address_registration: "home",
  residence_renewal: "card",
  annual_notification: "document-text",
};

/** Opens the deadline. */
export default function DeadlineRow({ deadline, hidesOwner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ICONS[deadline.kind]}
      tone="procedures"
      title={t(`domain:deadlineKinds.${deadline.kind}`)}
      subtitle={joinDetails(
        !hidesOwner && (deadline.workerName ?? t("deadlinesOffice:wholeOrganisation")),
        deadline.dueOn && t("deadlinesOffice:dueOn", { date: formatDate(deadline.dueOn) }),
      )}
      trailing={
        <Row style={styles.tagLine}>
          <DeadlineTag deadline={deadline} />
        </Row>
      }
      onPress={() => navigation.navigate("Deadline", { deadlineId: deadline.id })}
    />
  );
}

const styles = StyleSheet.create({ tagLine: { width: "100%" } });
