import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import BriefingContent from "../../components/briefings/BriefingContent";
import SignatureField from "../../components/briefings/SignatureField";
import SignatureGate from "../../components/briefings/SignatureGate";
import CheckboxField from "../../components/form/CheckboxField";
import FormScreen from "../../components/form/FormScreen";
import BilingualText from "../../components/interviews/BilingualText";
import Notice from "../../components/ui/Notice";
import { signBriefing } from "../../hooks/useBriefings";
import { showSaveToast } from "../../hooks/useFeedback";
import { useRequestForm } from "../../hooks/useRequestForm";
import { useSecondLanguage } from "../../hooks/useSecondLanguage";
import { useCurrentUser } from "../../hooks/useSession";
import { getJapanToday } from "../../utils/dates";
import { joinDetails } from "../../utils/text";

function SignatureForm({ briefing, worker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStaff = useCurrentUser().role === "staff";
  const secondLanguage = isStaff ? worker.language : undefined;
  const translateSecondLine = useSecondLanguage(secondLanguage);
  const [isDrawing, setIsDrawing] = useState(false);
  // A stroke that starts near the left edge would otherwise trigger the iOS back gesture.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  // Not useRecordForm: a drafted signature could be submitted later for content that the worker never saw.
  const form = useRequestForm({
    schemaName: "SignatureCreate",
    defaultValues: { signaturePath: "", noDepositDeclared: false },
    getRequiredFields: () => ["signaturePath"],
    async onSubmit(values) {
      showSaveToast(
        await signBriefing(briefing, { ...values, signatureMethod: "on_screen", signedOn: getJapanToday() }),
      );
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(`briefings:titles.${briefing.kind}`)}
      eyebrow={worker.displayName}
      audience={t("briefings:audience")}
      submitLabel={joinDetails(t("briefings:sign"), translateSecondLine("briefings:sign"))}
      scrollEnabled={!isDrawing}
    >
      {isStaff && <Notice icon="hand-right" message={t("briefingsOffice:handOver")} />}
      <BriefingContent briefing={briefing} language={secondLanguage} />
      {briefing.kind === "guidance" && (
        <CheckboxField
          name="noDepositDeclared"
          label={t("domain:briefingDeclarations.noDeposit")}
          description={translateSecondLine("domain:briefingDeclarations.noDeposit")}
        />
      )}
      <BilingualText textKey="domain:briefingDeclarations.understood" language={secondLanguage} />
      <SignatureField name="signaturePath" onDrawingChange={setIsDrawing} />
      <BilingualText variant="body" textKey="briefings:lockHint" language={secondLanguage} />
    </FormScreen>
  );
}

/** The worker signs on their own phone or on a staff member's. Route params: `workerId` and `taskId`. */
export default function BriefingSignatureScreen() {
  const { t } = useTranslation();
  return (
    <SignatureGate title={t("briefings:signature")}>
      {/* The key discards a drawn signature if the content changes while the screen is open. */}
      {(briefing, worker) => (
        <SignatureForm
          key={JSON.stringify([briefing.topics, briefing.sittings])}
          briefing={briefing}
          worker={worker}
        />
      )}
    </SignatureGate>
  );
}
