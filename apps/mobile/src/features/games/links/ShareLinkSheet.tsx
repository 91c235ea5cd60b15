import type { Game, GameLink } from "@rtgo/shared";
import Copy from "lucide-react-native/icons/copy";
import QrCode from "lucide-react-native/icons/qr-code";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share-2";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { copyText, hasShareSheet, shareLink } from "../../../native";
import { makeStyles, radius, space } from "../../../theme";
import {
  Banner,
  Button,
  ButtonRow,
  ListRow,
  Loaded,
  Sheet,
  SwitchRow,
  Text,
  useConfirm,
  useErrorText,
  useToast,
} from "../../../ui";
import { formatSpan } from "../game-time";
import type { useGameLink } from "./use-game-link";

interface ShareLinkSheetProps extends ReturnType<typeof useGameLink> {
  game: Game;
  onShowCode(): void;
  onClose(): void;
}

export function ShareLinkSheet({
  game,
  link,
  query,
  change,
  onShowCode,
  onClose,
}: ShareLinkSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const toast = useToast();
  const errorText = useErrorText();

  async function retire({ token }: GameLink, how: "replace" | "turnOff") {
    const confirmed = await confirm({
      title: t(`links.share.${how}.title`),
      message: t(`links.share.${how}.message`),
      confirmLabel: t(`links.share.${how}.action`),
      destructive: true,
    });
    if (!confirmed) return;
    const onSuccess = () => toast({ message: t(`links.share.${how}.done`) });
    change.mutate(how === "replace" ? { replaces: token } : "off", { onSuccess });
  }

  const waysToShare = ({ url }: GameLink) => (
    <>
      <Text selectable variant="secondary" style={styles.url}>
        {url}
      </Text>
      {hasShareSheet() && (
        <Button
          label={t("links.share.send")}
          icon={Share}
          onPress={() =>
            shareLink(
              t("links.share.message", { title: game.title, when: formatSpan(game) }),
              url,
            ).catch((error) => toast({ message: errorText(error) }))
          }
        />
      )}
      <ButtonRow>
        <Button
          label={t("links.share.copy")}
          icon={Copy}
          variant={hasShareSheet() ? "secondary" : "primary"}
          onPress={async () =>
            toast({
              message: t((await copyText(url)) ? "links.share.copied" : "links.share.notCopied"),
            })
          }
        />
        <Button
          label={t("links.share.code")}
          icon={QrCode}
          variant="secondary"
          onPress={onShowCode}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet open flush title={t("links.share.title")} onClose={onClose}>
      <View style={styles.top}>
        <Text variant="secondary" color="secondaryText">
          {t(link?.autoApprove ? "links.share.introOpen" : "links.share.intro")}
        </Text>
        <Loaded query={query}>
          {() =>
            link ? (
              waysToShare(link)
            ) : (
              <Button
                label={t("links.share.create")}
                busy={change.isPending}
                onPress={() => change.mutate({})}
              />
            )
          }
        </Loaded>
        {query.data && change.error && <Banner tone="danger" message={errorText(change.error)} />}
      </View>
      {link && (
        <>
          <SwitchRow
            title={t("links.share.auto")}
            subtitle={t("links.share.autoHint")}
            value={link.autoApprove}
            disabled={change.isPending}
            onChange={(autoApprove) => change.mutate({ autoApprove })}
          />
          <ListRow
            icon={RefreshCw}
            title={t("links.share.replace.action")}
            disabled={change.isPending}
            onPress={() => retire(link, "replace")}
          />
          <ListRow
            danger
            icon={Unlink}
            title={t("links.share.turnOff.action")}
            disabled={change.isPending}
            onPress={() => retire(link, "turnOff")}
          />
        </>
      )}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  top: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  url: { padding: space.md, borderRadius: radius.field, backgroundColor: colors.field },
}));
