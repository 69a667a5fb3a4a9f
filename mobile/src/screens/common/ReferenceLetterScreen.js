import { useTranslation } from "react-i18next";

import FileActions from "../../components/attachments/FileActions";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import HtmlView from "../../components/ui/HtmlView";
import IconButton from "../../components/ui/IconButton";
import StateMessage from "../../components/ui/StateMessage";
import { createPdf } from "../../hooks/useFiles";
import { useJobChangeCase } from "../../hooks/useJobChangeCases";
import { useCurrentUser } from "../../hooks/useSession";
import { buildLetterDocument } from "../../utils/referenceLetter";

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
  const title = t("jobChange:letter.title");

  function renderLetter({ referenceLetterHtml, workerName }) {
    const html = referenceLetterHtml && buildLetterDocument(referenceLetterHtml);
    const createLetterPdf = () => createPdf({ html, name: `${title} ${workerName}` });
    return (
      <Screen
        title={title}
        eyebrow={isStaff && workerName}
        headerAction={isStaff && editButton}
        footer={
          html ? <FileActions saveLabel={t("jobChange:letter.savePdf")} loadFile={createLetterPdf} /> : null
        }
      >
        {html ? (
          <HtmlView html={html} title={title} />
        ) : (
          <ScrollBody>
            <StateMessage icon="ribbon" tone="job_change" message={t("jobChange:letter.notWritten")} />
          </ScrollBody>
        )}
      </Screen>
    );
  }

  return (
    <QueryGate skeletonShape="document" query={useJobChangeCase(caseId)} title={title}>
      {renderLetter}
    </QueryGate>
  );
}
