import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { formatTagCode } from "../../utils/tagCodes";
import { ListRow, Stepper } from "../shared";

/** Chooses which of a line's pieces a photo shows. */
const PiecePicker = ({ control, tagCodes }) => {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "tagCode" }).field;
  const pieceNumber = tagCodes.indexOf(value) + 1;

  return (
    <ListRow
      title={t("photos.whichPiece")}
      subtitle={t("photos.pieceOfLine", {
        pieceNumber,
        pieceCount: tagCodes.length,
        tagCode: formatTagCode(value),
      })}
      right={
        <Stepper
          label={t("photos.pieceNumber")}
          value={pieceNumber}
          minimum={1}
          maximum={tagCodes.length}
          onChange={(number) => onChange(tagCodes[number - 1])}
        />
      }
    />
  );
};

export default PiecePicker;
