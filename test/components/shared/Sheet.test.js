import { renderAsync, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import Sheet from "../../../src/components/shared/Sheet";
import SheetHost from "../../../src/components/shared/SheetHost";
import Text from "../../../src/components/shared/Text";
import { createI18n } from "../../../src/locales/i18n";

const i18n = createI18n();

const SheetStack = ({ titles }) => (
  <I18nextProvider i18n={i18n}>
    <SheetHost>
      <Text role="heading">Screen</Text>
      {titles.map((title) => (
        <Sheet key={title} title={title} />
      ))}
    </SheetHost>
  </I18nextProvider>
);

const getAccessibleHeadings = () =>
  screen.getAllByRole("heading").map((heading) => heading.props.children);

describe("Sheet with a screen reader", () => {
  beforeEach(() => {
    jest.spyOn(AccessibilityInfo, "isScreenReaderEnabled").mockResolvedValue(true);
  });

  it("should expose only the top sheet", async () => {
    await renderAsync(<SheetStack titles={["First"]} />);

    await screen.rerenderAsync(<SheetStack titles={["First", "Second"]} />);

    expect(getAccessibleHeadings()).toEqual(["Second"]);
  });

  it("should expose the screen after the last sheet closes", async () => {
    await renderAsync(<SheetStack titles={["First"]} />);

    await screen.rerenderAsync(<SheetStack titles={[]} />);

    expect(getAccessibleHeadings()).toEqual(["Screen"]);
  });
});
