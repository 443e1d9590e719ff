import { screen } from "@testing-library/react-native";
import { getLocales } from "expo-localization";

import { renderApp, renderFirstRun } from "../../support/renderApp";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

const setPhoneLanguages = (...languageCodes) =>
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

beforeEach(() => setPhoneLanguages("en"));

describe("the initial language", () => {
  it.each([
    [["hi"], "कलफ़ में स्वागत है"],
    [["mr", "hi", "en"], "कलफ़ में स्वागत है"],
    [["en", "hi"], "Welcome to Kalaf"],
    [["ta"], "Welcome to Kalaf"],
  ])("should be the first supported one of the phone's %j", async (languageCodes, expected) => {
    setPhoneLanguages(...languageCodes);
    await renderFirstRun();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe("the language switch", () => {
  it("should work on first run", async () => {
    const app = await renderFirstRun();
    await app.tap("हिंदी");

    expect(await screen.findByText("कलफ़ में स्वागत है")).toBeOnTheScreen();
  });

  it("should work in More for workshop staff", async () => {
    const app = await renderApp({ role: "workshop" });
    await app.tap("More");
    await app.tap("Language");
    await app.tap("हिंदी");

    expect(await screen.findByText("कलफ़ के बारे में")).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "ऑर्डर" })).toBeOnTheScreen();
  });

  it.each([
    ["हिंदी", "en", "अपना नाम चुनें और पिन डालें"],
    ["English", "hi", "Choose your name and enter your PIN"],
  ])(
    "should keep %s from the PIN screen after a restart",
    async (name, phoneLanguage, expected) => {
      setPhoneLanguages(phoneLanguage);
      const app = await renderApp({ role: null });
      await app.tap(name);
      await app.restart();

      expect(await screen.findByText(expected)).toBeOnTheScreen();
    },
  );

  it("should use the Devanagari font for Hindi's name while in English", async () => {
    await renderFirstRun();

    expect(screen.getByText("हिंदी")).toHaveStyle({ fontFamily: "NotoSansDevanagari_400Regular" });
  });
});

describe("an order taken in Hindi", () => {
  it("should get an English invoice", async () => {
    setPhoneLanguages("hi");
    const app = await renderApp();
    await app.tap("नया ऑर्डर");
    await app.tap("Anita Rao");
    await app.tap("साड़ी");
    await app.tap("ऑर्डर सेव करें");

    expect(await screen.findByText(/Saree, dry clean/)).toBeOnTheScreen();
    expect(screen.getByText("Subtotal")).toBeOnTheScreen();
  });
});
