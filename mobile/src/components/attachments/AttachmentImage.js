import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { colors } from "../../constants/theme";
import { useThumbnailSource } from "../../hooks/useAttachmentFiles";
import Icon from "../ui/Icon";

/** An image attachment's thumbnail. `fallback` shows while it loads or is unavailable. */
export default function AttachmentImage({
  attachmentId,
  label,
  style,
  fallback = <Icon name="image-outline" />,
}) {
  const { data: source } = useThumbnailSource(attachmentId);
  return (
    <View aria-hidden={!label} style={[styles.frame, fallback && styles.placeholder, style]}>
      {source ? (
        // expo-image's own caches would outlive a sign-out.
        <Image
          source={{ uri: source.uri }}
          cachePolicy="none"
          accessibilityLabel={label ?? ""}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        fallback
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  placeholder: { backgroundColor: colors.surfaceMuted },
});
