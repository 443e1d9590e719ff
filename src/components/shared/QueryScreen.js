import QueryState from "./QueryState";
import Screen from "./Screen";

/**
 * For a screen whose header or footer needs the data: `children(data)` renders the whole screen.
 * Until then, a `Screen` with `screenProps` shows the loading or error state.
 */
const QueryScreen = ({ query, children, ...screenProps }) =>
  query.data === undefined ? (
    <Screen {...screenProps}>
      <QueryState query={query} />
    </Screen>
  ) : (
    children(query.data)
  );

export default QueryScreen;
