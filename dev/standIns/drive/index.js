import { createDriveFakes } from "../../../test/fakes/drive";

export const createDriveStandIns = ({ clock }) => createDriveFakes({ clock });
