export const openBackupScreen = async (app) => {
  await app.tap("More");
  await app.tap("Settings");
  await app.tap("Backup & sync");
  return app;
};
