import { createDateFormatters } from "../../src/locales/dateFormatters";
import { createI18n } from "../../src/locales/i18n";
import { updateBusiness } from "../../src/services/business/updateBusiness";
import { getDuesReminder, getOrderReminder } from "../../src/services/sharing/reminders";
import { createSampleOrder, packOrder } from "../support/builders";
import { createTestBusiness } from "../support/createTestBusiness";

const CLOCK = { now: () => Date.parse("2027-01-07T10:00:00+05:30") };

describe("dates in Hindi", () => {
  const { t } = createI18n("hi", CLOCK);
  const formatters = createDateFormatters(t, "2027-01-07");

  it.each([
    ["formatDate", "2027-01-09", "शनि, 9 जन॰"],
    ["formatDate", "2026-12-31", "गुरु, 31 दिस॰ 2026"],
    ["formatLongDate", "2027-01-09", "शनिवार, 9 जनवरी"],
    ["formatRelativeDate", "2027-01-06", "बीता कल"],
    ["formatRelativeDate", "2027-01-08", "कल"],
    ["formatMonth", "2026-12", "दिसंबर 2026"],
  ])("should make %s(%j) read %j", (formatterName, value, expected) => {
    expect(formatters[formatterName](value)).toBe(expected);
  });

  it("should format a date parameter in the language of its text", () => {
    expect(t("orders.dueDateSaved", { dueDate: "2027-01-09" })).toBe("अब डिलीवरी शनि, 9 जन॰ को");
  });
});

describe("plurals in Hindi", () => {
  afterEach(() => jest.restoreAllMocks());

  const formatCounts = (counts) => {
    const { t } = createI18n("hi");
    return counts.map((count) => t("orders.garmentCount", { count }));
  };

  it("should use the singular for 0 and 1", () => {
    expect(formatCounts([0, 1, 2])).toEqual(["0 कपड़ा", "1 कपड़ा", "2 कपड़े"]);
  });

  it("should still select a form without Intl.PluralRules", () => {
    jest.spyOn(Intl, "PluralRules").mockImplementation(() => {
      throw new TypeError("Intl.PluralRules is not a constructor");
    });

    expect(formatCounts([0, 1, 2])).toEqual(["0 कपड़े", "1 कपड़ा", "2 कपड़े"]);
  });
});

describe("customer messages in Hindi", () => {
  let business, order;

  const getParagraphs = ({ message }) => message.text.split("\n\n").slice(0, -1);

  beforeEach(async () => {
    business = await createTestBusiness();
    await updateBusiness(business.owner, { upiId: "shop@bank" });
    order = await createSampleOrder(business);
  });

  it("should say that an order is ready, with nothing attached to the UPI ID", async () => {
    await packOrder(business, order);
    const input = { orderId: order.orderId, language: "hi" };

    expect(getParagraphs(await getOrderReminder(business.owner, input))).toEqual([
      "नमस्ते Anita Rao जी,",
      "आपका ऑर्डर KL-MG-1 (2 पीस) तैयार है। आप आकर ले जा सकते हैं।",
      "बाकी रकम: ₹212.40\nआप इस UPI ID पर पेमेंट कर सकते हैं: shop@bank",
    ]);
  });

  it("should list dues with Hindi dates", async () => {
    const input = { customerId: business.customer.id, language: "hi" };

    expect(getParagraphs(await getDuesReminder(business.owner, input))[1]).toBe(
      "आपको याद दिलाना था कि ₹212.40 बाकी हैं:\n7 जन॰ का बिल KL-MG-1: ₹212.40",
    );
  });
});
