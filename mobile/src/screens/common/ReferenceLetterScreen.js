import { useTranslation } from "react-i18next";

import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import ScreenFooter from "../../components/layout/ScreenFooter";
import ScrollBody from "../../components/layout/ScrollBody";
import Button from "../../components/ui/Button";
import ButtonRow from "../../components/ui/ButtonRow";
import HtmlView from "../../components/ui/HtmlView";
import IconButton from "../../components/ui/IconButton";
import StateMessage from "../../components/ui/StateMessage";
import { createPdf, saveFile, shareFile } from "../../hooks/useFiles";
import { useJobChangeCase } from "../../hooks/useJobChangeCases";
import { useCurrentUser } from "../../hooks/useSession";
import { buildLetterDocument } from "../../utils/referenceLetter";

function LetterPreview({ jobChange }) {
  const { t } = useTranslation();
  const title = t("jobChange:letter.title");
  const html = buildLetterDocument(jobChange.referenceLetterHtml);
  const createLetterPdf = () => createPdf({ html, name: `${title} ${jobChange.workerName}` });
  return (
    <>
      <HtmlView html={html} title={title} />
      <ScreenFooter>
        <ButtonRow>
          <Button
            variant="outline"
            label={t("files:share")}
            onPress={() => createLetterPdf().then(shareFile)}
          />
          <Button label={t("jobChange:letter.savePdf")} onPress={() => createLetterPdf().then(saveFile)} />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

export default function ReferenceLetterScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const isStaff = useCurrentUser().role === "staff";
  const editButton = (
    <IconButton
      icon="create-outline"
      label={t("jobChangeOffice:letter.edit")}
      onPress={() => navigation.navigate("ReferenceLetterEditor", { caseId })}
    />
  );
  return (
    <QueryGate query={useJobChangeCase(caseId)} title={t("jobChange:letter.title")}>
      {(jobChange) => (
        <Screen
          title={t("jobChange:letter.title")}
          eyebrow={jobChange.workerName}
          headerAction={isStaff && editButton}
        >
          {jobChange.referenceLetterHtml ? (
            <LetterPreview jobChange={jobChange} />
          ) : (
            <ScrollBody>
              <StateMessage icon="ribbon" tone="job_change" message={t("jobChange:letter.notWritten")} />
            </ScrollBody>
          )}
        </Screen>
      )}
    </QueryGate>
  );
}
