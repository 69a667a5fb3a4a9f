import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { SIGNATURE_SIZE } from "../../constants/briefings";
import { colors } from "../../constants/theme";

const { width, height } = SIGNATURE_SIZE;

export default function SignatureImage({ path }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("briefings:signature")} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {path ? (
          <Path
            d={path}
            fill="none"
            stroke={colors.text}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : null}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", aspectRatio: width / height, pointerEvents: "none" },
});
