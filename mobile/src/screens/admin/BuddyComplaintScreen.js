import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ComplaintCard from "../../components/buddies/ComplaintCard";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import Button from "../../components/ui/Button";
import { reviewBuddyComplaint, useBuddyComplaint } from "../../hooks/useBuddyComplaints";
import { useRecordForm } from "../../hooks/useRecordForm";

function ComplaintReviewForm({ complaint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useRecordForm({
    schemaName: "BuddyComplaintReview",
    defaultValues: { reviewNote: complaint.reviewNote },
    onSave: (values, formContext) => reviewBuddyComplaint(complaint, values, formContext),
  });

  return (
    <FormScreen
      form={form}
      title={t("helpOffice:complaints.review")}
      audience={t("helpOffice:complaints.audience")}
      submitLabel={t("helpOffice:complaints.markReviewed")}
    >
      <ComplaintCard complaint={complaint} />
      <Button
        variant="outline"
        icon="person"
        label={t("helpOffice:complaints.openSupporter")}
        onPress={() => navigation.navigate("SupporterReview", { supporterId: complaint.supporterId })}
      />
      <TextField
        name="reviewNote"
        multiline
        label={t("helpOffice:complaints.note")}
        hint={t("helpOffice:complaints.hint")}
      />
    </FormScreen>
  );
}

export default function BuddyComplaintScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate
      skeletonShape="form"
      query={useBuddyComplaint(route.params.complaintId)}
      title={t("helpOffice:complaints.review")}
    >
      {(complaint) => <ComplaintReviewForm complaint={complaint} />}
    </QueryGate>
  );
}
