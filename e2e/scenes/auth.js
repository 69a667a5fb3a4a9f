export default [
  { name: "auth-email" },
  { name: "auth-invite", prepare: ({ phone, t }) => phone.tap(t("auth:methods.invite"), "tab") },
  {
    name: "auth-wrong-code",
    async prepare({ phone, t }) {
      await phone.fillField(t("common:email"), `lan.${Date.now()}@example.com`);
      await phone.tap(t("auth:sendCode"));
      await phone.fillField(t("auth:code.label"), "123456");
      await phone.tap(t("auth:signIn"));
      await phone.page.getByRole("alert").waitFor();
    },
  },
];
