import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { formatFullDate } from "../../utils/formatDates";
import FailedChanges from "../outbox/FailedChanges";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import ListRow from "../ui/ListRow";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Typography from "../ui/Typography";

import DeadlineTag from "./DeadlineTag";

export default function DeadlineDetails({ deadline }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, workerId, workerName, triggerDate, dueOn } = deadline;
  return (
    <>
      <FailedChanges recordId={deadline.id} />
      <Card>
        <Typography variant="section">{t(`domain:deadlineKinds.${kind}`)}</Typography>
        <Row isSpread>
          <DeadlineTag deadline={deadline} />
          {dueOn && (
            <Typography variant="label">
              {t("deadlinesOffice:dueOn", { date: formatFullDate(dueOn) })}
            </Typography>
          )}
        </Row>
        <Typography>{t(`deadlinesOffice:instructions.${kind}`)}</Typography>
        <Typography variant="secondary">{t("deadlinesOffice:disclaimer")}</Typography>
      </Card>
      <RowGroup>
        {workerId && (
          <ListRow
            leading={<Avatar name={workerName} userId={workerId} />}
            title={workerName}
            subtitle={t("workersOffice:openCase")}
            onPress={() => navigation.navigate("WorkerCase", { workerId })}
          />
        )}
        <DetailRow label={t(`deadlinesOffice:triggers.${kind}`)} value={formatFullDate(triggerDate)} />
      </RowGroup>
    </>
  );
}
