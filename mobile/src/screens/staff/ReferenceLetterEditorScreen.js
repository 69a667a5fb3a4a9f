import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import SubmitButton from "../../components/form/SubmitButton";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import HtmlView from "../../components/ui/HtmlView";
import Notice from "../../components/ui/Notice";
import { combineQueries } from "../../hooks/useCachedQuery";
import { useField } from "../../hooks/useField";
import { updateJobChangeCase, useJobChangeCase } from "../../hooks/useJobChangeCases";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { useCurrentUser } from "../../hooks/useSession";
import { useWorker } from "../../hooks/useWorkers";
import { buildEditorDocument } from "../../utils/letterEditor";
import { buildLetterTemplate } from "../../utils/referenceLetter";

const FIELD_NAME = "referenceLetterHtml";

/** Loads the form's value once. From then on the web view owns the text. */
function LetterEditor({ form }) {
  const { t } = useTranslation();
  const [html] = useState(() => buildEditorDocument(form.getValues(FIELD_NAME)));
  const { onChange, error } = useField(FIELD_NAME);
  return (
    <>
      <HtmlView html={html} title={t("jobChangeOffice:letter.edit")} onMessage={onChange} />
      {error && <Notice tone="danger" message={error.message} />}
    </>
  );
}

function LetterForm({ worker, currentCase }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const author = useCurrentUser();
  const jobChange = useSnapshot(currentCase);
  const form = useRecordForm({
    schemaName: "JobChangeCaseUpdate",
    defaultValues: { [FIELD_NAME]: jobChange.referenceLetterHtml || buildLetterTemplate(worker, author) },
    onSave: (values, formContext) => updateJobChangeCase(jobChange, values, formContext),
  });
  return (
    <FormProvider {...form}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.frame}>
        <Screen
          title={t("jobChange:letter.title")}
          eyebrow={worker.displayName}
          footer={<SubmitButton form={form} label={t("common:save")} />}
        >
          {form.hasRestoredDraft && (
            <Notice
              message={t("common:draftRestored")}
              actionLabel={t("common:startOver")}
              onAction={form.discardDraft}
            />
          )}
          <LetterEditor key={form.hasRestoredDraft} form={form} />
        </Screen>
      </KeyboardAvoidingView>
    </FormProvider>
  );
}

export default function ReferenceLetterEditorScreen({ route }) {
  const { t } = useTranslation();
  const caseQuery = useJobChangeCase(route.params.caseId);
  const workerQuery = useWorker(caseQuery.data?.workerId);
  const query = combineQueries([workerQuery, caseQuery], (worker, currentCase) => ({ worker, currentCase }));
  return (
    <QueryGate skeletonShape="form" query={query} title={t("jobChange:letter.title")}>
      {(formProps) => <LetterForm {...formProps} />}
    </QueryGate>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
