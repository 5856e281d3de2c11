import type {
  DatePickerProps,
  Dialogs,
} from "@fieldwork/mobile/src/device/system";
import { useState, type ReactNode } from "react";
import { createPortal } from "react-dom";
import { createRoot } from "react-dom/client";

const CONFIRMED = "confirmed";

type DialogProps = {
  title: string;
  confirmLabel: string;
  declineLabel?: string;
  destructive?: boolean;
  cancellable: boolean;
  onClose: (confirmed: boolean) => void;
  children: ReactNode;
};

function showOnMount(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

function SystemDialog({
  title,
  confirmLabel,
  declineLabel = "Cancel",
  destructive,
  cancellable,
  onClose,
  children,
}: DialogProps): ReactNode {
  return createPortal(
    <dialog
      ref={showOnMount}
      role="alertdialog"
      aria-label={title}
      className="system-dialog"
      onClose={(event) =>
        onClose(event.currentTarget.returnValue === CONFIRMED)
      }
    >
      <form method="dialog">
        <h2>{title}</h2>
        {children}
        <footer>
          {cancellable && (
            <button
              type="button"
              onClick={(event) =>
                event.currentTarget.closest("dialog")?.close()
              }
            >
              {declineLabel}
            </button>
          )}
          <button
            value={CONFIRMED}
            className={destructive ? "destructive" : undefined}
          >
            {confirmLabel}
          </button>
        </footer>
      </form>
    </dialog>,
    document.body,
  );
}

function ask(props: Omit<DialogProps, "onClose">): Promise<boolean> {
  const root = createRoot(document.createElement("div"));
  return new Promise<boolean>((resolve) =>
    root.render(<SystemDialog {...props} onClose={resolve} />),
  ).finally(() => root.unmount());
}

export const dialogs: Dialogs = {
  confirm: ({ message, ...question }) =>
    ask({ ...question, cancellable: true, children: message }),
};

/** Says what a phone would do where a browser can do nothing. */
export async function showNotice(
  title: string,
  message: string,
): Promise<void> {
  await ask({
    title,
    confirmLabel: "OK",
    cancellable: false,
    children: message,
  });
}

export function DatePicker({
  mode,
  value,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  const [picked, setPicked] = useState(value ?? presentValue(mode));
  const title = mode === "date" ? "Pick a date" : "Pick a time";
  return (
    <SystemDialog
      title={title}
      confirmLabel="OK"
      cancellable
      onClose={(confirmed) => (confirmed ? onPick(picked) : onCancel())}
    >
      <input
        required
        type={mode}
        aria-label={mode}
        value={picked}
        onChange={(event) => setPicked(event.target.value)}
      />
    </SystemDialog>
  );
}

function presentValue(mode: DatePickerProps["mode"]): string {
  // Sweden writes dates and times as the inputs want them: 2027-03-28 and 14:05.
  return new Date().toLocaleString(
    "sv-SE",
    mode === "date" ? { dateStyle: "short" } : { timeStyle: "short" },
  );
}
