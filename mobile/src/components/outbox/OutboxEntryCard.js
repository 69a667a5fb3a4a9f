import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { requestConfirmation } from "../../hooks/useFeedback";
import { discardOutboxEntry, retryOutboxEntry, useOutboxEntries } from "../../hooks/useOutbox";
import { isCreation, listEntriesToDiscard } from "../../utils/pendingMutations";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";
import Typography from "../ui/Typography";

import ConflictChoice from "./ConflictChoice";
import SyncTag from "./SyncTag";

function FailureActions({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const dependentCount = listEntriesToDiscard(useOutboxEntries(), entry).length - 1;
  const openForm = () =>
    navigation.push(entry.origin.routeName, { ...entry.origin.params, failedEntryId: entry.id });

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t("outbox:discard.title"),
      message:
        dependentCount > 0
          ? t("outbox:discard.messageWithDependents", { count: dependentCount })
          : t("outbox:discard.message"),
      confirmLabel: t("outbox:discard.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // A detail screen has no record to show once its creation is discarded.
    if (isCreation(entry) && Object.values(route.params ?? {}).includes(entry.recordId)) navigation.goBack();
    await discardOutboxEntry(entry);
  }

  return (
    <ButtonRow>
      {entry.origin && <Button label={t("common:edit")} onPress={openForm} />}
      <Button variant="tonal" label={t("common:retry")} onPress={() => retryOutboxEntry(entry)} />
      <Button variant="dangerTonal" label={t("outbox:discard.action")} onPress={confirmDiscard} />
    </ButtonRow>
  );
}

export default function OutboxEntryCard({ entry, isBlocked }) {
  const { t } = useTranslation();
  const { error } = entry;
  const reasons = error && new Set([error.message, ...Object.values(error.fieldErrors ?? {})]);
  return (
    <Card>
      <Row isSpread>
        <TitleBlock title={entry.title} subtitle={entry.subtitle} />
        <SyncTag record={{ syncStatus: entry.status }} />
      </Row>
      {isBlocked && <Typography variant="secondary">{t("outbox:blocked")}</Typography>}
      {error && <Notice tone="danger" message={[...reasons].join("\n")} />}
      {error && (error.currentValues ? <ConflictChoice entry={entry} /> : <FailureActions entry={entry} />)}
    </Card>
  );
}
