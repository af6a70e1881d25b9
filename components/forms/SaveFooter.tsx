import { useTranslation } from "react-i18next";
import { Button } from "../Button";
import { ErrorText } from "../ErrorText";

type Props = {
  onSave: () => void;
  isDisabled?: boolean;
  failureMessage: string | null;
};

export const SaveFooter = ({ onSave, isDisabled, failureMessage }: Props) => {
  const { t } = useTranslation();

  return (
    <>
      <ErrorText message={failureMessage} />
      <Button
        label={t("common.save")}
        onPress={onSave}
        isDisabled={isDisabled}
      />
    </>
  );
};
