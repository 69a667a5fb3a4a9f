import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../constants/theme";
import { useProfilePhotoId } from "../../hooks/useProfilePhoto";
import AttachmentImage from "../attachments/AttachmentImage";

import Typography from "./Typography";

function AvatarPhoto({ userId }) {
  const attachmentId = useProfilePhotoId(userId);
  return attachmentId ? (
    <AttachmentImage attachmentId={attachmentId} fallback={null} style={StyleSheet.absoluteFill} />
  ) : null;
}

/** The initial of `name`, covered by the photo of `userId` if the signed-in user may see one. */
export default function Avatar({ name, userId, size = 46, isOnPrimary }) {
  const [initial = ""] = name;
  const backgroundColor = isOnPrimary ? colors.lightOverlay : colors.primaryContainer;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Typography
        variant={size > 60 ? "hero" : "section"}
        color={isOnPrimary ? "onPrimary" : "primary"}
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </Typography>
      {userId ? <AvatarPhoto userId={userId} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radii.round, overflow: "hidden" },
});
