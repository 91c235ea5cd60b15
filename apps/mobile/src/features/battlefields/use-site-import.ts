import { LIMITS, Refusal, SITE_FILE_PROBLEMS } from "@rtgo/shared";
import { useMutation } from "@tanstack/react-query";
import { useAccount } from "../../client-context";
import { pickFile, toFormPart } from "../../native";
import { useErrorText, useToast } from "../../ui";

type PickedFile = NonNullable<Awaited<ReturnType<typeof pickFile>>>;

/** Lets the user pick a site file, and has the server read it. */
export function useSiteImport() {
  const { api } = useAccount();
  const toast = useToast();
  const errorText = useErrorText();
  const reading = useMutation({
    async mutationFn(file: PickedFile) {
      if ((file.size ?? 0) > LIMITS.siteFileBytes) {
        const reason = "site_file_too_large";
        throw new Refusal("too_large", SITE_FILE_PROBLEMS[reason], { reason });
      }
      return api.importSiteFile({ file: await toFormPart(file) });
    },
  });
  const pick = () =>
    pickFile().then(
      (file) => file && reading.mutate(file),
      (error) => toast({ message: errorText(error) }),
    );
  return { reading, pick };
}

export type SiteImporter = ReturnType<typeof useSiteImport>;
