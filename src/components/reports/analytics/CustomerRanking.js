import { useNavigation } from "@react-navigation/native";

import { useTopCustomers } from "../../../hooks/reports";
import { formatPaiseCompact } from "../../../utils/money";
import { Avatar, ListCard, ListRow, Text } from "../../shared";
import RankingState from "./RankingState";

const CustomerRanking = ({ filter, limit }) => {
  const navigation = useNavigation();
  const query = useTopCustomers({ ...filter, limit });

  return (
    <RankingState query={query}>
      {(customers) => (
        <ListCard hasDividers={false}>
          {customers.map(({ customerId, name, revenuePaise }) => (
            <ListRow
              key={customerId}
              left={<Avatar name={name} size={36} />}
              title={name}
              right={<Text isTabular>{formatPaiseCompact(revenuePaise)}</Text>}
              onPress={() => navigation.navigate("CustomerDetail", { customerId })}
            />
          ))}
        </ListCard>
      )}
    </RankingState>
  );
};

export default CustomerRanking;
