import { useTranslation } from "react-i18next";

import StaffAvatar from "../../src/components/auth/StaffAvatar";
import { ListCard, ListRow, SectionTitle } from "../../src/components/shared";
import { TEST_LOGINS } from "../demoShop/testLogins";

const TestLoginList = () => {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title="Demo shop PINs" />
      <ListCard>
        {TEST_LOGINS.map((login) => (
          <ListRow
            key={login.name}
            left={<StaffAvatar staff={login} />}
            title={login.name}
            subtitle={t(`common.roles.${login.role}`)}
            value={login.pin}
          />
        ))}
      </ListCard>
    </>
  );
};

export default TestLoginList;
