import { useTranslation } from "react-i18next";

import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import OutboxEntryCard from "../../components/outbox/OutboxEntryCard";
import StateMessage from "../../components/ui/StateMessage";
import { flushOutbox, useOutboxEntries } from "../../hooks/useOutbox";
import { listSendableEntries } from "../../utils/pendingMutations";

export default function OutboxScreen() {
  const { t } = useTranslation();
  const entries = useOutboxEntries();
  const sendableEntries = new Set(listSendableEntries(entries));
  return (
    <Screen title={t("outbox:title")}>
      <ListBody
        query={{ data: entries }}
        onRefresh={flushOutbox}
        empty={
          <StateMessage
            icon="cloud-done"
            tone="success"
            title={t("outbox:empty.title")}
            message={t("outbox:empty.message")}
          />
        }
        renderRecord={(entry) => (
          <OutboxEntryCard
            entry={entry}
            isBlocked={entry.status === "pending" && !sendableEntries.has(entry)}
          />
        )}
      />
    </Screen>
  );
}
