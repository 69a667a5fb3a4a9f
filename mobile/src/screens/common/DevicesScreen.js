import sortBy from "lodash/sortBy";
import { useTranslation } from "react-i18next";

import ListBody from "../../components/layout/ListBody";
import Screen from "../../components/layout/Screen";
import Button from "../../components/ui/Button";
import ListRow from "../../components/ui/ListRow";
import Notice from "../../components/ui/Notice";
import RowGroup from "../../components/ui/RowGroup";
import Tag from "../../components/ui/Tag";
import { requestConfirmation } from "../../hooks/useFeedback";
import { signOutDevice, useDevices } from "../../hooks/useProfile";
import { formatDateTime } from "../../utils/formatDates";

function DeviceRow({ device }) {
  const { t } = useTranslation();
  const deviceName = device.deviceName || t("profile:devices.unnamed");

  async function confirmDeviceSignOut() {
    const isConfirmed = await requestConfirmation({
      title: deviceName,
      message: t("profile:devices.signOutMessage"),
      confirmLabel: t("auth:signOut.action"),
      isDestructive: true,
    });
    if (isConfirmed) await signOutDevice(device.id);
  }

  return (
    <RowGroup>
      <ListRow
        icon="phone-portrait"
        title={deviceName}
        subtitle={t("profile:devices.lastUsed", { time: formatDateTime(device.refreshedAt) })}
        trailing={
          device.isCurrent ? (
            <Tag tone="success" icon="checkmark-circle" label={t("profile:devices.current")} />
          ) : (
            <Button variant="dangerTonal" label={t("auth:signOut.action")} onPress={confirmDeviceSignOut} />
          )
        }
      />
    </RowGroup>
  );
}

export default function DevicesScreen() {
  const { t } = useTranslation();
  const query = useDevices();
  const devices = query.data && sortBy(query.data, (device) => !device.isCurrent);
  return (
    <Screen title={t("profile:devices.title")}>
      <ListBody
        query={{ ...query, data: devices }}
        header={<Notice icon="shield-checkmark" message={t("profile:devices.hint")} />}
        renderRecord={(device) => <DeviceRow device={device} />}
      />
    </Screen>
  );
}
