import { useNavigation } from "@react-navigation/native";

import Avatar from "../ui/Avatar";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

import UserStatusTag from "./UserStatusTag";

/** A staff member, supporter or admin. Opens their account. */
export default function UserRow({ user, subtitle }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={user.displayName} userId={user.id} />}
        title={user.displayName}
        subtitle={subtitle}
        trailing={user.isActive && user.firstSignedInAt ? undefined : <UserStatusTag user={user} />}
        onPress={() => navigation.navigate("UserDetail", { userId: user.id })}
      />
    </RowGroup>
  );
}
