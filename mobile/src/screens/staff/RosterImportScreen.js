import { useState } from "react";
import { useTranslation } from "react-i18next";

import RosterColumnsStep from "../../components/rosters/RosterColumnsStep";
import RosterFileStep from "../../components/rosters/RosterFileStep";
import RosterResultStep from "../../components/rosters/RosterResultStep";
import RosterRowsStep from "../../components/rosters/RosterRowsStep";
import SegmentedControl from "../../components/ui/SegmentedControl";
import { useRosterImport } from "../../hooks/useRosterImport";

const REVIEW_STEPS = ["columns", "rows"];

export default function RosterImportScreen() {
  const { t } = useTranslation();
  const rosterImport = useRosterImport();
  const [step, setStep] = useState("columns");

  if (rosterImport.result) return <RosterResultStep result={rosterImport.result} />;
  if (!rosterImport.preview) return <RosterFileStep rosterImport={rosterImport} />;

  const stepSelector = (
    <SegmentedControl
      options={REVIEW_STEPS.map((value) => ({ value, label: t(`rostersOffice:steps.${value}`) }))}
      value={step}
      onChange={setStep}
    />
  );
  return step === "columns" ? (
    <RosterColumnsStep
      rosterImport={rosterImport}
      stepSelector={stepSelector}
      onContinue={() => setStep("rows")}
    />
  ) : (
    <RosterRowsStep rosterImport={rosterImport} stepSelector={stepSelector} />
  );
}
