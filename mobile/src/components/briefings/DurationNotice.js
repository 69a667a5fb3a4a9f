import { useTranslation } from "react-i18next";

import { BRIEFING_HOURS } from "../../constants/briefings";
import { calculateTotalMinutes, classifyDuration, formatTotalDuration } from "../../utils/briefings";
import Notice from "../ui/Notice";

const TONES = { inadequate: "danger", short: "warning", adequate: "success" };

/** The total time of `sittings`, with a warning if it is below the usual duration of `kind`. */
export default function DurationNotice({ kind, sittings }) {
  const { t } = useTranslation();
  if (calculateTotalMinutes(sittings) === 0) return null;
  const level = classifyDuration(kind, sittings);
  const values = { total: formatTotalDuration(sittings), ...BRIEFING_HOURS[kind] };
  return <Notice tone={TONES[level]} message={t(`briefingsOffice:durations.${level}`, values)} />;
}
