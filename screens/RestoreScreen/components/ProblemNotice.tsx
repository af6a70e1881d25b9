import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { MAX_BACKUP_MEGABYTES } from "../../../constants/limits";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useFormatters } from "../../../hooks/useFormatters";
import type { BackupProblem } from "../../../services/backup/backupFile";

type Props = { problem: BackupProblem };

export const ProblemNotice = ({ problem }: Props) => {
  const { t } = useTranslation();
  const { formatDigits } = useFormatters();
  const path = "path" in problem ? problem.path : [];
  // Array indexes are shown counted from 1, for example "injections › 4 › doseAmount".
  const location = formatDigits(
    path
      .map((part) => (typeof part === "number" ? part + 1 : part))
      .join(" › "),
  );
  const title = t(`restore.problems.${problem.code}`, {
    limit: MAX_BACKUP_MEGABYTES,
    location,
  });
  useAnnouncement(title);

  return (
    <Notice
      icon="alert"
      tone="danger"
      title={title}
      message={t("restore.unchanged")}
    />
  );
};
