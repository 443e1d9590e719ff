import { useController } from "react-hook-form";

import { ListRow, Stepper } from "../shared";

const FormStepperRow = ({ control, name, label, description, minimum, maximum }) => {
  const { field } = useController({ control, name });
  const stepper = (
    <Stepper
      label={label}
      value={Math.min(field.value, maximum)}
      onChange={field.onChange}
      minimum={minimum}
      maximum={maximum}
    />
  );

  return <ListRow title={label} subtitle={description} right={stepper} />;
};

export default FormStepperRow;
