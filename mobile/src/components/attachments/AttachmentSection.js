import { useTranslation } from "react-i18next";

import { enqueueUpload, useAttachments, useQueuedAttachments } from "../../hooks/useAttachments";
import { chooseFiles } from "../../hooks/useFiles";
import Button from "../ui/Button";
import QueryStatus from "../ui/QueryStatus";
import RowGroup from "../ui/RowGroup";
import SectionHeading from "../ui/SectionHeading";
import StateMessage from "../ui/StateMessage";

import AttachmentRow from "./AttachmentRow";

/**
 * The files of one record. Without an `emptyMessage`, a reader who cannot edit sees nothing until there is one.
 * `chooseUploadValues` runs after picking and resolves to further upload values, or to nothing to cancel.
 */
export default function AttachmentSection({
  parentType,
  parentId,
  canEdit,
  kinds,
  title,
  emptyMessage,
  chooseUploadValues = async () => ({}),
}) {
  const { t } = useTranslation();
  const query = useAttachments(parentType, parentId);
  const heading = title ?? t("files:attachments");
  // Files queued offline are listed even if the server's list has never been loaded.
  const queuedAttachments = useQueuedAttachments(parentType, parentId);
  const attachments = query.data ?? queuedAttachments;
  const isEmpty = query.data?.length === 0;
  if (attachments.length === 0 && !query.error && !canEdit && !emptyMessage) return null;

  async function addFiles() {
    const files = await chooseFiles({ kinds, isMultiple: true });
    const values = files.length > 0 && (await chooseUploadValues());
    if (!values) return;
    for (const file of files)
      await enqueueUpload({ ...values, parentType, parentId, file, subtitle: heading });
  }

  return (
    <>
      <SectionHeading
        title={heading}
        actionLabel={t("files:add")}
        onAction={canEdit && !isEmpty ? addFiles : undefined}
      />
      <QueryStatus query={query} isInline skeletonRowCount={1} />
      {isEmpty && emptyMessage && (
        <StateMessage
          icon="folder-open"
          message={emptyMessage}
          actionLabel={t("files:add")}
          onAction={canEdit ? addFiles : undefined}
        />
      )}
      {isEmpty && !emptyMessage && canEdit && (
        <Button variant="tonal" icon="attach" label={t("files:add")} onPress={addFiles} />
      )}
      {attachments.length > 0 && (
        <RowGroup>
          {attachments.map((attachment) => (
            <AttachmentRow key={attachment.id} attachment={attachment} canEdit={canEdit} />
          ))}
        </RowGroup>
      )}
      {query.hasNextPage && (
        <Button variant="outline" label={t("files:showMore")} onPress={query.fetchNextPage} />
      )}
    </>
  );
}
