import { useTranslation } from "react-i18next";

import { useHotlines } from "../../hooks/useHotlines";
import QueryContent from "../ui/QueryContent";
import SectionHeading from "../ui/SectionHeading";

import HotlineCard from "./HotlineCard";

/** The outside consultation lines, under their own heading. Empty until an admin adds one. */
export default function HotlineList() {
  const { t } = useTranslation();
  const query = useHotlines();
  if (query.data?.length === 0) return null;
  return (
    <>
      <SectionHeading title={t("emergency:hotlines.title")} />
      <QueryContent query={query} isInline skeletonRowCount={2}>
        {(hotlines) => hotlines.map((hotline) => <HotlineCard key={hotline.id} hotline={hotline} />)}
      </QueryContent>
    </>
  );
}
