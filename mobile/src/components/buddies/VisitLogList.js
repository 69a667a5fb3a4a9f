import { useTranslation } from "react-i18next";

import { useVisitLogs } from "../../hooks/useVisitLogs";
import { formatDay } from "../../utils/formatDates";
import ListBody from "../layout/ListBody";
import SyncTag from "../outbox/SyncTag";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import SectionHeading from "../ui/SectionHeading";
import TitleBlock from "../ui/TitleBlock";
import Typography from "../ui/Typography";

/** The content of a Screen: `header`, then one worker's visits or, without `workerId`, the supporter's own. */
export default function VisitLogList({ workerId, header, onEdit }) {
  const { t } = useTranslation();
  const query = useVisitLogs(workerId);

  function renderVisit(visitLog) {
    return (
      <Card>
        <Row>
          <IconTile icon="walk" tone="exchange" />
          <TitleBlock
            title={formatDay(visitLog.date)}
            subtitle={workerId ? visitLog.supporterName : visitLog.workerName}
          />
          {onEdit && (
            <IconButton icon="create-outline" label={t("common:edit")} onPress={() => onEdit(visitLog)} />
          )}
        </Row>
        {visitLog.note ? <Typography selectable>{visitLog.note}</Typography> : null}
        <SyncTag record={visitLog} />
      </Card>
    );
  }

  const listHeader = (
    <>
      {header}
      {query.data?.length !== 0 && <SectionHeading title={t("buddy:pastVisits")} />}
    </>
  );
  return <ListBody query={query} header={listHeader} renderRecord={renderVisit} />;
}
