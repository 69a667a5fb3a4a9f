import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FILE_KINDS } from "../../constants/files";
import { colors, radii, spacing } from "../../constants/theme";
import { useUploadPercent } from "../../hooks/useAttachments";
import { formatFileSize } from "../../utils/files";
import { formatDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import SyncTag from "../outbox/SyncTag";
import Icon from "../ui/Icon";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import SegmentedBar from "../ui/SegmentedBar";
import Tag from "../ui/Tag";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";

import AttachmentImage from "./AttachmentImage";

const THUMBNAIL_SIZE = 52;

function AttachmentStatus({ attachment }) {
  const { t } = useTranslation();
  const percent = useUploadPercent(attachment.id);
  if (percent !== null) {
    return (
      <>
        <Typography variant="badge" color="primary">
          {t("files:sending", { percent })}
        </Typography>
        <SegmentedBar
          segments={[
            { value: percent, color: "primary" },
            { value: 100 - percent, color: "border" },
          ]}
        />
      </>
    );
  }
  if (!attachment.syncStatus && !attachment.isStaffOnly) return null;
  return (
    <Row gap="sm" isWrapping>
      <SyncTag record={attachment} />
      {attachment.isStaffOnly && <Tag tone="neutral" icon="lock-closed" label={t("filesOffice:staffOnly")} />}
    </Row>
  );
}

export default function AttachmentRow({ attachment, canEdit }) {
  const navigation = useNavigation();
  const { id, kind, fileName, sizeBytes, createdAt, uploadedByName } = attachment;
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate("AttachmentViewer", { attachmentId: id, canEdit })}
    >
      {kind === "image" ? (
        <AttachmentImage attachmentId={id} style={styles.thumbnail} />
      ) : (
        <IconTile icon={FILE_KINDS[kind].icon} tone={FILE_KINDS[kind].tone} size={THUMBNAIL_SIZE} />
      )}
      <View style={styles.text}>
        <Typography variant="label" numberOfLines={3}>
          {fileName}
        </Typography>
        <Typography variant="secondary">
          {joinDetails(formatDate(createdAt), formatFileSize(sizeBytes), uploadedByName)}
        </Typography>
        <AttachmentStatus attachment={attachment} />
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
});
