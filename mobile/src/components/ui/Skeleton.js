import times from "lodash/times";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";

import Card from "./Card";
import Row from "./Row";
import RowGroup from "./RowGroup";

const DOCUMENT_LINE_COUNT = 10;

function PlaceholderRow({ tileSize, style }) {
  return (
    <Row style={style}>
      <View style={[styles.tile, { width: tileSize, height: tileSize }]} />
      <View style={styles.lines}>
        <View style={[styles.line, styles.title]} />
        <View style={[styles.line, styles.subtitle]} />
      </View>
    </Row>
  );
}

function PlaceholderCards({ rowCount = 4 }) {
  return times(rowCount, (index) => (
    <Card key={index}>
      <PlaceholderRow tileSize={44} />
    </Card>
  ));
}

function PlaceholderRows({ rowCount = 4, tileSize = 44 }) {
  return (
    <RowGroup>
      {times(rowCount, (index) => (
        <PlaceholderRow key={index} tileSize={tileSize} style={styles.groupedRow} />
      ))}
    </RowGroup>
  );
}

function PlaceholderDetail({ rowCount = 3 }) {
  return (
    <>
      <Card>
        <PlaceholderRow tileSize={56} />
        <View style={styles.tag} />
      </Card>
      <PlaceholderRows rowCount={rowCount} tileSize={24} />
    </>
  );
}

function PlaceholderForm({ rowCount = 4 }) {
  return times(rowCount, (index) => (
    <View key={index} style={styles.field}>
      <View style={[styles.line, styles.label]} />
      <View style={styles.input} />
    </View>
  ));
}

function PlaceholderMessages({ rowCount = 5 }) {
  return times(rowCount, (index) => (
    <View key={index} style={[styles.bubble, index % 2 === 1 && styles.ownBubble]} />
  ));
}

function PlaceholderDocument() {
  return (
    <Card style={styles.document}>
      <View style={[styles.line, styles.label]} />
      {times(DOCUMENT_LINE_COUNT, (index) => (
        <View key={index} style={[styles.line, styles.paragraph]} />
      ))}
    </Card>
  );
}

const SHAPES = {
  document: PlaceholderDocument,
  messages: PlaceholderMessages,
  cards: PlaceholderCards,
  rows: PlaceholderRows,
  detail: PlaceholderDetail,
  form: PlaceholderForm,
};

/** A placeholder in the `shape` of the content that is loading. */
export default function Skeleton({ shape = "rows", rowCount }) {
  const { t } = useTranslation();
  const Placeholder = SHAPES[shape];
  return (
    <View accessible role="progressbar" aria-label={t("common:loading")} style={styles.skeleton}>
      <Placeholder rowCount={rowCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  groupedRow: { paddingVertical: spacing.lg },
  tile: { borderRadius: radii.tile, backgroundColor: colors.surfaceMuted },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.round },
  title: { width: "70%", backgroundColor: colors.border },
  subtitle: { width: "45%", backgroundColor: colors.surfaceMuted },
  tag: { width: 88, height: 26, borderRadius: radii.round, backgroundColor: colors.surfaceMuted },
  bubble: { width: "65%", height: 56, borderRadius: radii.card, backgroundColor: colors.border },
  ownBubble: { width: "50%", height: 48, alignSelf: "flex-end" },
  document: { gap: spacing.section, padding: spacing.section },
  paragraph: { backgroundColor: colors.surfaceMuted },
  field: { gap: spacing.md, paddingVertical: spacing.xs },
  label: { width: "35%", backgroundColor: colors.border },
  input: {
    height: 48,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
