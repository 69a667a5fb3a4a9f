import clamp from "lodash/clamp";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SIGNATURE_SIZE } from "../../constants/briefings";
import { useField } from "../../hooks/useField";
import Field from "../form/Field";
import Button from "../ui/Button";
import InputBox from "../ui/InputBox";

import SignatureImage from "./SignatureImage";

const { width, height } = SIGNATURE_SIZE;

/** A pad whose value is SVG path data. The form stops scrolling while `onDrawingChange` reports true. */
export default function SignatureField({ name, onDrawingChange }) {
  const { t } = useTranslation();
  const { value: path, onChange, focusRef, error } = useField(name);
  const [activeStroke, setActiveStroke] = useState("");
  // Touch events can arrive faster than renders, so the handlers read the gesture from a ref.
  const gestureRef = useRef({ scale: 1, left: 0, top: 0, stroke: "" });

  function formatPoint({ pageX, pageY }) {
    const { scale, left, top } = gestureRef.current;
    return `${clamp(Math.round((pageX - left) * scale), 0, width)} ${clamp(Math.round((pageY - top) * scale), 0, height)}`;
  }

  function updateStroke(stroke) {
    gestureRef.current.stroke = stroke;
    setActiveStroke(stroke);
  }

  function startStroke({ nativeEvent }) {
    // locationX and locationY are relative to the pad only while the finger is on it.
    gestureRef.current.left = nativeEvent.pageX - nativeEvent.locationX;
    gestureRef.current.top = nativeEvent.pageY - nativeEvent.locationY;
    updateStroke(`M${formatPoint(nativeEvent)}L${formatPoint(nativeEvent)}`);
    onDrawingChange(true);
    // On Android, true keeps the native scroll view from intercepting the gesture.
    return true;
  }

  function endStroke() {
    onChange(path + gestureRef.current.stroke);
    updateStroke("");
    onDrawingChange(false);
  }

  function measureScale({ nativeEvent }) {
    gestureRef.current.scale = width / nativeEvent.layout.width;
  }

  return (
    <Field label={t("briefings:signHere")} error={error} focusRef={focusRef}>
      <InputBox isInvalid={Boolean(error)}>
        <View
          testID="signature-pad"
          onLayout={measureScale}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={startStroke}
          onResponderMove={({ nativeEvent }) =>
            updateStroke(`${gestureRef.current.stroke}L${formatPoint(nativeEvent)}`)
          }
          onResponderRelease={endStroke}
          onResponderTerminate={endStroke}
          style={styles.pad}
        >
          <SignatureImage path={path + activeStroke} />
        </View>
      </InputBox>
      {path ? (
        <Button variant="text" icon="refresh" label={t("common:clear")} onPress={() => onChange("")} />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({ pad: { flex: 1, userSelect: "none" } });
