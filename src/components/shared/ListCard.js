import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";

import Card from "./Card";
import Divider from "./Divider";

const ListCard = ({ hasDividers = true, style, children }) => (
  <Card isCompact style={[styles.card, style]}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {hasDividers && index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});

export default ListCard;
