export const TEST_LOGINS = [
  { name: "Sunil", role: "owner", pin: "1111" },
  { name: "Pooja", role: "counter", pin: "2222" },
  { name: "Raju", role: "workshop", pin: "3333" },
];
