import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import DocumentPreview from "../../components/printing/DocumentPreview";
import { usePrintableDocument } from "../../hooks/usePrintableDocument";

/** Route params: the API `path` of an HTML document, and its `title`. */
export default function PrintPreviewScreen({ route }) {
  const { path, title } = route.params;
  return (
    <QueryGate skeletonShape="document" query={usePrintableDocument(path)} title={title}>
      {(html) => (
        <Screen title={title}>
          <DocumentPreview html={html} title={title} />
        </Screen>
      )}
    </QueryGate>
  );
}
