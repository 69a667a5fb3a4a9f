import { useTranslation } from "react-i18next";

import AttachmentMenuButton from "../../components/attachments/AttachmentMenuButton";
import DocumentFileView from "../../components/attachments/DocumentFileView";
import FileActions from "../../components/attachments/FileActions";
import VideoPreview from "../../components/attachments/VideoPreview";
import ZoomableImage from "../../components/attachments/ZoomableImage";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import FailedChanges from "../../components/outbox/FailedChanges";
import QueryStatus from "../../components/ui/QueryStatus";
import StateMessage from "../../components/ui/StateMessage";
import { loadAttachmentFile, useContentSource } from "../../hooks/useAttachmentFiles";
import { useAttachment } from "../../hooks/useAttachments";
import { useIsAwaitingCreation } from "../../hooks/useOutbox";
import { formatFileSize } from "../../utils/files";
import { formatDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";

const PREVIEW_COMPONENTS = { image: ZoomableImage, video: VideoPreview, document: DocumentFileView };

function AttachmentPreview({ attachment }) {
  const query = useContentSource(attachment);
  const Preview = PREVIEW_COMPONENTS[attachment.kind];
  if (query.data) return <Preview source={query.data} label={attachment.fileName} />;
  return (
    <ScrollBody>
      <QueryStatus query={query} skeletonShape="document" />
    </ScrollBody>
  );
}

/** Route params: `attachmentId`, and `canEdit` if the user may change the parent's files. */
export default function AttachmentViewerScreen({ route }) {
  const { t } = useTranslation();
  const { attachmentId, canEdit } = route.params;
  const isQueued = useIsAwaitingCreation([attachmentId]);

  function renderBody(attachment) {
    if (attachment.syncStatus === "failed") {
      return (
        <ScrollBody>
          <FailedChanges recordId={attachmentId} />
        </ScrollBody>
      );
    }
    // A document or a video opens only once the server has checked its type.
    if (isQueued && attachment.kind !== "image") {
      return (
        <ScrollBody>
          <StateMessage icon="cloud-upload" tone="warning" message={t("outbox:savedOnPhone")} />
        </ScrollBody>
      );
    }
    return <AttachmentPreview attachment={attachment} />;
  }

  return (
    <QueryGate skeletonShape="document" query={useAttachment(attachmentId)} title={t("files:attachments")}>
      {(attachment) => (
        <Screen
          title={attachment.fileName}
          eyebrow={joinDetails(formatDate(attachment.createdAt), formatFileSize(attachment.sizeBytes))}
          headerAction={canEdit && <AttachmentMenuButton attachment={attachment} isQueued={isQueued} />}
          footer={!isQueued && <FileActions loadFile={() => loadAttachmentFile(attachment)} />}
        >
          {renderBody(attachment)}
        </Screen>
      )}
    </QueryGate>
  );
}
