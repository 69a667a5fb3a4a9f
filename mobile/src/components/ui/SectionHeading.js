import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";

import Button from "./Button";
import Row from "./Row";
import Typography from "./Typography";

export default function SectionHeading({ title, caption, actionLabel, onAction }) {
  return (
    <Row isSpread style={styles.heading}>
      <Typography role="heading" variant="section" style={styles.title}>
        {title}
      </Typography>
      {caption && (
        <Typography variant="label" color="primary" style={styles.title}>
          {caption}
        </Typography>
      )}
      {onAction && <Button variant="text" label={actionLabel} onPress={onAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 48, marginBottom: -10, rowGap: 0, alignContent: "center" },
  title: { paddingVertical: spacing.sm },
});
