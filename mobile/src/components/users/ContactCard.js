import { useTranslation } from "react-i18next";

import { composeEmail } from "../../utils/emails";
import { dialPhoneNumber } from "../../utils/phoneCalls";
import Avatar from "../ui/Avatar";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

/** A person, with rows that call or mail them. `children` are further rows. */
export default function ContactCard({ person, subtitle, trailing, children }) {
  const { t } = useTranslation();
  const { email, phone } = person;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={person.displayName} userId={person.id} size={56} />}
        title={person.displayName}
        subtitle={subtitle}
        trailing={trailing}
      />
      {phone && (
        <ListRow
          isCompact
          icon="call"
          title={phone}
          subtitle={t("common:phone")}
          onPress={() => dialPhoneNumber(phone)}
        />
      )}
      {email && (
        <ListRow
          isCompact
          icon="mail"
          title={email}
          subtitle={t("common:email")}
          onPress={() => composeEmail(email)}
        />
      )}
      {children}
    </RowGroup>
  );
}
