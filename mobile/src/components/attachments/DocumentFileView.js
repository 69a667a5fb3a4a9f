import { useTranslation } from "react-i18next";

import { getAdapters } from "../../adapters/registry";
import ScrollBody from "../layout/ScrollBody";
import StateMessage from "../ui/StateMessage";

/** Shows a document in the app where the platform can, and otherwise opens it in another app. */
export default function DocumentFileView({ source, label }) {
  const { t } = useTranslation();
  const { documentViewer } = getAdapters();
  if (documentViewer.canEmbedDocument(source)) return <documentViewer.DocumentFrame file={source} />;
  return (
    <ScrollBody>
      <StateMessage
        icon="document-text"
        title={label}
        actionLabel={t("files:open")}
        onAction={() => documentViewer.openDocument(source)}
      />
    </ScrollBody>
  );
}
