import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Footnote } from "../../../components/Footnote";
import { MedicineFields } from "../../../components/forms/MedicineFields";

export const MedicineStep = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <MedicineFields />
      <Button
        label={t("restore.title")}
        variant="text"
        size="small"
        onPress={() => navigation.navigate("Restore")}
      />
      <Footnote text={t("medicine.disclaimer")} />
    </>
  );
};
