import { Avatar } from "../shared";

const ROLE_TONES = { owner: "primary", counter: "coral", workshop: "sky" };

const StaffAvatar = ({ staff, size }) => (
  <Avatar name={staff.name} tone={ROLE_TONES[staff.role]} size={size} />
);

export default StaffAvatar;
