import xor from "lodash/xor";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { JOB_CHANGE_PROCEDURES } from "../../constants/jobChange";
import { spacing } from "../../constants/theme";
import { showSaveToast } from "../../hooks/useFeedback";
import { updateJobChangeCase } from "../../hooks/useJobChangeCases";
import DutyStatusTag from "../tasks/DutyStatusTag";
import CheckboxRow from "../ui/CheckboxRow";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import SectionHeading from "../ui/SectionHeading";
import TitleBlock from "../ui/TitleBlock";
import Typography from "../ui/Typography";

export default function ProcedureSection({ jobChange, canEdit }) {
  const { t } = useTranslation();

  async function toggleProcedure(procedure) {
    const completedProcedures = xor(jobChange.completedProcedures, [procedure]);
    showSaveToast(await updateJobChangeCase(jobChange, { completedProcedures }));
  }

  function renderProcedure(procedure) {
    const title = t(`jobChange:procedures.${procedure}.title`);
    const steps = t(`jobChange:procedures.${procedure}.steps`);
    const isDone = jobChange.completedProcedures.includes(procedure);
    if (canEdit) {
      return (
        <View key={procedure} style={styles.checkbox}>
          <CheckboxRow
            label={title}
            description={steps}
            isChecked={isDone}
            onChange={() => toggleProcedure(procedure)}
          />
        </View>
      );
    }
    return (
      <View key={procedure} style={styles.procedure}>
        <Row isSpread>
          <TitleBlock title={title} />
          {isDone && <DutyStatusTag status="done" />}
        </Row>
        <Typography color="textSecondary">{steps}</Typography>
      </View>
    );
  }

  return (
    <>
      <SectionHeading title={t("jobChange:proceduresTitle")} />
      <RowGroup>{JOB_CHANGE_PROCEDURES.map(renderProcedure)}</RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: { paddingVertical: spacing.sm },
  procedure: { gap: spacing.xs, paddingVertical: spacing.md },
});
