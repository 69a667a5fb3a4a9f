import { useTranslation } from "react-i18next";

import { createPdf, printHtml, shareFile } from "../../hooks/useFiles";
import ScreenFooter from "../layout/ScreenFooter";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import HtmlView from "../ui/HtmlView";

/** Fills a Screen with a document and its actions. `title` also names the PDF file. */
export default function DocumentPreview({ html, title }) {
  const { t } = useTranslation();
  const sharePdf = async () => shareFile(await createPdf({ html, name: title }));
  return (
    <>
      <HtmlView html={html} title={title} />
      <ScreenFooter>
        <ButtonRow>
          <Button variant="tonal" icon="print" label={t("printing:print")} onPress={() => printHtml(html)} />
          <Button icon="share-outline" label={t("printing:sharePdf")} onPress={sharePdf} />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}
