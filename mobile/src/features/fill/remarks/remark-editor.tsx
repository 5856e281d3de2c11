import type { FieldState } from "@fieldwork/core/form/fill/field-state";
import type { Path } from "@fieldwork/core/form/path";
import type { Remark } from "@fieldwork/core/form/remarks";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { FieldError, FieldFrame } from "../../../ui/field-frame";
import { Row } from "../../../ui/row";
import { Stamp } from "../../../ui/stamp";
import { TextField } from "../../../ui/text-field";
import { themedStyles } from "../../../ui/theme";
import { border, space } from "../../../ui/tokens";
import { ActionSheet } from "../../actions/action-sheet";
import { useFilling } from "../filling-context";
import { FormMedia } from "../inputs/media-input";
import { RaisedActionTag } from "./raised-action-tag";
import { AddButton } from "./add-button";

/** An answer's note, photos and corrective action. Each takes up room only once it is wanted or required. */
export function RemarkEditor({ state }: { state: FieldState }): ReactNode {
  const styles = useStyles();
  const { session } = useFilling();
  const [wantsNote, setWantsNote] = useState(false);
  const [wantsPhotos, setWantsPhotos] = useState(false);
  const [editingAction, setEditingAction] = useState(false);
  const { path, label, finding, remark = {} } = state;
  const required = finding ? state.field.on_finding : undefined;
  const showsNote = wantsNote || required?.note || remark.note !== undefined;
  const showsPhotos =
    wantsPhotos || required?.photo || remark.photos !== undefined;

  function change(at: Path, part: Remark): void {
    session.setRemark(at, { ...session.field(at).remark, ...part });
  }

  function setAction(action?: Remark["action"]): void {
    setEditingAction(false);
    change(path, { action });
  }

  return (
    <View style={styles.remark}>
      {finding && <Stamp tone="stop" label="Finding" />}
      {state.errorKind === "remark" && state.error ? (
        <FieldError message={state.error} />
      ) : null}

      {showsNote && (
        <TextField
          label="Note"
          aria-label={`Note: ${label}`}
          required={required?.note}
          multiline
          scrollEnabled={false}
          autoFocus={wantsNote}
          value={remark.note ?? ""}
          onChangeText={(note) => change(path, { note })}
        />
      )}
      {showsPhotos && (
        <FieldFrame label="Photos" required={required?.photo}>
          <FormMedia
            path={path}
            label={label}
            kind="photo"
            read={(at) => session.field(at).remark?.photos ?? []}
            write={(at, photos) => change(at, { photos })}
          />
        </FieldFrame>
      )}
      {remark.action && (
        <RaisedActionTag
          action={remark.action}
          onPress={() => setEditingAction(true)}
        />
      )}
      {!(showsNote && showsPhotos && remark.action) && (
        <Row>
          {!showsNote && (
            <AddButton
              icon="text"
              what="Note"
              to={label}
              onPress={() => setWantsNote(true)}
            />
          )}
          {!showsPhotos && (
            <AddButton
              icon="camera-outline"
              what="Photo"
              to={label}
              onPress={() => setWantsPhotos(true)}
            />
          )}
          {!remark.action && (
            <AddButton
              icon="wrench-outline"
              what="Action"
              to={label}
              onPress={() => setEditingAction(true)}
            />
          )}
        </Row>
      )}
      {editingAction && (
        <ActionSheet
          about={label}
          action={remark.action}
          onSave={setAction}
          onRemove={remark.action && (() => setAction())}
          onClose={() => setEditingAction(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  remark: {
    gap: space.m,
    paddingTop: space.l,
    borderTopColor: colors.line,
    borderTopWidth: border.thin,
  },
}));
