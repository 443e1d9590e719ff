import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSession } from "../../context/SessionContext";
import { useFormat } from "../../hooks/format";
import { useToday } from "../../hooks/services";
import { useStoreSwitcher } from "../../hooks/session";
import { spacing, TOUCH_TARGET } from "../../styles/theme";
import { Icon, IconButton, OptionSheet, Row, Text, Touchable } from "../shared";
import SyncPill from "../sync/SyncPill";

const HomeHeader = () => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormat();
  const today = useToday();
  const lock = useSession((session) => session.lock);
  const { activeStore, stores, switchStore } = useStoreSwitcher();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const canSwitch = stores.length > 1;

  const titles = (
    <>
      <Text variant="small" tone="secondary" numberOfLines={1}>
        {formatLongDate(today)}
      </Text>
      <Row gap={spacing.xs}>
        <Text variant="headline" role="heading" numberOfLines={1} style={styles.storeName}>
          {activeStore?.name}
        </Text>
        {canSwitch && <Icon name="chevron-down" size={24} tone="default" />}
      </Row>
    </>
  );

  return (
    <Row gap={spacing.sm} style={styles.header}>
      {canSwitch ? (
        <Touchable
          label={t("home.switchStoreFrom", { storeName: activeStore?.name })}
          onPress={() => setIsSwitcherOpen(true)}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      <SyncPill />
      <IconButton icon="lock-outline" label={t("auth.lock")} onPress={lock} />
      <OptionSheet
        isVisible={isSwitcherOpen}
        title={t("home.switchStore")}
        options={stores.map(({ id, name, address }) => ({
          value: id,
          label: name,
          description: address,
          icon: "storefront-outline",
        }))}
        value={activeStore?.id}
        onSelect={switchStore}
        onClose={() => setIsSwitcherOpen(false)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: 14,
  },
  titles: { flex: 1, minHeight: TOUCH_TARGET },
  storeName: { flexShrink: 1 },
});

export default HomeHeader;
