import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { composeEmail } from "../../utils/emails";
import { dialPhoneNumber } from "../../utils/phoneCalls";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import Row from "../ui/Row";

import RemindButton from "./RemindButton";

function SupportLeadContact({ supportLead }) {
  const { displayName, email, phone } = supportLead;
  const contactLead = () => (phone ? dialPhoneNumber(phone) : composeEmail(email));
  return (
    <ListRow
      isCompact
      leading={<Icon name={phone ? "call" : "mail"} color="primary" />}
      title={displayName}
      subtitle={phone ?? email}
      trailing={null}
      onPress={phone || email ? contactLead : undefined}
    />
  );
}

/** The support lead's contact and the Remind button of an overdue compliance row. */
export default function SupportLeadActions({ row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.container}>
      <View style={styles.contact}>
        {row.supportLead ? (
          <SupportLeadContact supportLead={row.supportLead} />
        ) : (
          <ListRow
            isCompact
            title={t("adminOffice:organisations.noLead")}
            onPress={() => navigation.navigate("Organisation", { orgId: row.orgId })}
          />
        )}
      </View>
      <RemindButton row={row} variant="text" />
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {
    flexWrap: "wrap",
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  contact: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
