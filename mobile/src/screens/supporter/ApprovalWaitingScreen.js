import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import FailedChanges from "../../components/outbox/FailedChanges";
import AddEmailNotice from "../../components/profile/AddEmailNotice";
import SupporterDetails from "../../components/supporters/SupporterDetails";
import Avatar from "../../components/ui/Avatar";
import Button from "../../components/ui/Button";
import HeroPanel from "../../components/ui/HeroPanel";
import QueryContent from "../../components/ui/QueryContent";
import Row from "../../components/ui/Row";
import SectionHeading from "../../components/ui/SectionHeading";
import StateMessage from "../../components/ui/StateMessage";
import Typography from "../../components/ui/Typography";
import { useCurrentUser } from "../../hooks/useSession";
import { useSupporter } from "../../hooks/useSupporters";

function ApprovalProgress({ supporter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = () => navigation.navigate("SupporterProfileForm");

  if (["rejected", "revoked"].includes(supporter.approvalStatus)) {
    return (
      <StateMessage
        icon="information-circle"
        tone="neutral"
        title={t("supportersOffice:waiting.notApproved")}
        message={t("supportersOffice:waiting.notApprovedMessage")}
      />
    );
  }
  if (!supporter.area) {
    return (
      <StateMessage
        icon="create"
        title={t("supportersOffice:waiting.fillIn")}
        message={t("supportersOffice:waiting.fillInMessage")}
        actionLabel={t("supportersOffice:waiting.fillInAction")}
        onAction={openForm}
      />
    );
  }
  return (
    <>
      <StateMessage
        icon="hourglass"
        tone="warning"
        title={t("supportersOffice:waiting.title")}
        message={t("supportersOffice:waiting.message")}
      />
      <SectionHeading
        title={t("supportersOffice:profile.title")}
        actionLabel={t("common:edit")}
        onAction={openForm}
      />
      <SupporterDetails supporter={supporter} />
    </>
  );
}

/** Replaces the tabs while a supporter is not approved. */
export default function ApprovalWaitingScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen>
      <ScrollBody isRefreshable>
        <HeroPanel>
          <Row isSpread>
            <Avatar name={user.displayName} userId={user.id} size={56} isOnPrimary />
            <Button
              variant="onPrimary"
              icon="person-circle"
              label={t("profile:title")}
              onPress={() => navigation.navigate("Profile")}
            />
          </Row>
          <View>
            <Typography color="onPrimaryMuted">{t("supportersOffice:waiting.welcome")}</Typography>
            <Typography role="heading" variant="hero" color="onPrimary">
              {t("common:politeName", { name: user.displayName })}
            </Typography>
          </View>
        </HeroPanel>
        <FailedChanges recordId={user.id} />
        <QueryContent query={useSupporter(user.id)} skeletonRowCount={2}>
          {(supporter) => <ApprovalProgress supporter={supporter} />}
        </QueryContent>
        <AddEmailNotice />
      </ScrollBody>
    </Screen>
  );
}
