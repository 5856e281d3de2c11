import { nothing } from "@fieldwork/core/api/common";
import { logo, MAX_LOGO_BYTES } from "@fieldwork/core/api/reports";
import { MEDIA_MIMES } from "@fieldwork/core/api/media";
import { bytesText } from "@fieldwork/core/wording";
import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useSession } from "../../account/session-context";
import { useRemote } from "../../api/use-remote";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Panel } from "../../ui/panel";
import { Row } from "../../ui/row";
import { Text } from "../../ui/text";
import { border, LIGHT, radius, space } from "../../ui/tokens";
import { useAction, useConfirmedAction } from "../../ui/use-action";

const PATH = "/organization/logo";
const UPLOAD_WAIT_MS = 120_000;
const LOGO_HEIGHT = 72;

export function LogoPanel(): ReactNode {
  const { api, device } = useSession();
  const { data, error, refetch } = useRemote(["organization"], PATH, logo);

  // From the file picker, since the gallery would turn a transparent ground black.
  const choosing = useAction(async () => {
    const file = await device.documents.pick(MEDIA_MIMES.photo);
    if (file === "cancelled") return;
    if (file.size > MAX_LOGO_BYTES)
      throw new Error(
        `Choose a picture of at most ${bytesText(MAX_LOGO_BYTES)}.`,
      );
    const bytes = await file.read();
    await api.request(
      { method: "PUT", path: PATH, bytes, timeoutMs: UPLOAD_WAIT_MS },
      logo,
    );
    await refetch();
  });

  const removing = useConfirmedAction(
    {
      title: "Remove the logo?",
      message: "New reports will carry the organization's name alone.",
      confirmLabel: "Remove",
      destructive: true,
    },
    async () => {
      await api.delete(PATH, nothing);
      await refetch();
    },
  );

  return (
    <Panel>
      <View>
        <Text variant="strong">Logo</Text>
        <Text variant="detail" muted>
          It heads each PDF, HTML and RTF report.
        </Text>
      </View>
      {data?.url && (
        <View style={styles.paper}>
          <Image
            alt="Your logo"
            source={{ uri: data.url }}
            resizeMode="contain"
            style={styles.logo}
          />
        </View>
      )}
      <Banner
        tone="stop"
        message={choosing.error ?? removing.error ?? error?.message}
      />
      <Row>
        <Button
          grow
          kind="secondary"
          label={data?.url ? "Change logo" : "Choose a logo"}
          busy={choosing.busy}
          onPress={choosing.run}
        />
        {data?.url && (
          <Button
            grow
            kind="danger"
            label="Remove logo"
            busy={removing.busy}
            onPress={removing.run}
          />
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // White in both themes, like the page that it is printed on.
  paper: {
    padding: space.m,
    backgroundColor: LIGHT.surface,
    borderColor: LIGHT.line,
    borderWidth: border.thin,
    borderRadius: radius.plate,
  },
  logo: { height: LOGO_HEIGHT },
});
