import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { formatFullDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";
import SectionHeading from "../ui/SectionHeading";

import JobChangeDetails from "./JobChangeDetails";

/** The open or else the latest case in full, and a row for each of the others. */
export default function JobChangeCases({ cases }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentCase = cases.find(({ status }) => status === "open") ?? cases[0];
  const otherCases = cases.filter((jobChange) => jobChange !== currentCase);
  return (
    <>
      {currentCase && <JobChangeDetails jobChange={currentCase} />}
      {otherCases.length > 0 && (
        <>
          <SectionHeading title={t("jobChange:earlier")} />
          <RowGroup>
            {otherCases.map(({ id, reason, status, createdAt }) => (
              <ListRow
                key={id}
                title={t(`jobChange:reasons.${reason}`)}
                subtitle={joinDetails(formatFullDate(createdAt), t(`jobChange:statuses.${status}`))}
                onPress={() => navigation.navigate("JobChangeCase", { caseId: id })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
