import { useState } from "react";
import { useTranslation } from "react-i18next";

import DeadlineRow from "../../components/deadlines/DeadlineRow";
import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import Button from "../../components/ui/Button";
import RowGroup from "../../components/ui/RowGroup";
import SegmentedControl from "../../components/ui/SegmentedControl";
import StateMessage from "../../components/ui/StateMessage";
import { useDeadlines } from "../../hooks/useDeadlines";
import { useCurrentUser } from "../../hooks/useSession";

export default function DeadlinesScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isClosed, setIsClosed] = useState(false);
  const query = useDeadlines({ isClosed });
  const options = [
    { value: false, label: t("deadlinesOffice:open") },
    { value: true, label: t("deadlinesOffice:closed") },
  ];
  const empty = isClosed ? (
    <StateMessage icon="archive" tone="neutral" message={t("deadlinesOffice:emptyClosed")} />
  ) : (
    <StateMessage
      icon="checkmark-done"
      tone="success"
      title={t("deadlinesOffice:emptyTitle")}
      message={t("deadlinesOffice:emptyMessage")}
    />
  );
  return (
    <Screen
      title={t("deadlinesOffice:title")}
      eyebrow={user.orgName}
      footer={
        <Button
          variant="tonal"
          icon="add"
          label={t("deadlinesOffice:planChange.add")}
          onPress={() => navigation.navigate("PlanChangeForm")}
        />
      }
    >
      <ListBody
        query={query}
        header={<SegmentedControl options={options} value={isClosed} onChange={setIsClosed} />}
        empty={empty}
        renderRecord={(deadline) => (
          <RowGroup>
            <DeadlineRow deadline={deadline} />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
