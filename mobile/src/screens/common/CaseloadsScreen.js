import { useTranslation } from "react-i18next";

import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Notice from "../../components/ui/Notice";
import PersonHeader from "../../components/ui/PersonHeader";
import Row from "../../components/ui/Row";
import StateMessage from "../../components/ui/StateMessage";
import Tag from "../../components/ui/Tag";
import { URGENCY_STYLES } from "../../constants/urgency";
import { useCaseloadWarnings } from "../../hooks/useDeadlines";
import { useCurrentUser } from "../../hooks/useSession";

function LimitTag({ labelKey, total, limit }) {
  const { t } = useTranslation();
  return (
    <Tag {...URGENCY_STYLES[total > limit ? "overdue" : "on_track"]} label={t(labelKey, { total, limit })} />
  );
}

export default function CaseloadsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useCaseloadWarnings();
  const { staff, maxWorkerCount, maxEmployerCount } = query.data ?? {};

  const renderCaseload = (caseload) => (
    <Card>
      <PersonHeader name={caseload.displayName} userId={caseload.id} subtitle={caseload.orgName} />
      <Row gap="sm" isWrapping>
        <LimitTag
          labelKey="deadlinesOffice:caseloads.workers"
          total={caseload.workerCount}
          limit={maxWorkerCount}
        />
        <LimitTag
          labelKey="deadlinesOffice:caseloads.employers"
          total={caseload.employerCount}
          limit={maxEmployerCount}
        />
      </Row>
    </Card>
  );

  return (
    <Screen
      title={t("deadlinesOffice:caseloads.title")}
      eyebrow={user.orgName}
      footer={
        user.role === "staff" && (
          <Button
            icon="swap-horizontal"
            label={t("deadlinesOffice:caseloads.reassign")}
            onPress={() => navigation.navigate("StaffAssignment")}
          />
        )
      }
    >
      <ListBody
        query={{ ...query, data: staff }}
        header={
          staff && (
            <Notice message={t("deadlinesOffice:caseloads.rule", { maxWorkerCount, maxEmployerCount })} />
          )
        }
        empty={<StateMessage icon="people" tone="success" title={t("deadlinesOffice:caseloads.empty")} />}
        renderRecord={renderCaseload}
      />
    </Screen>
  );
}
