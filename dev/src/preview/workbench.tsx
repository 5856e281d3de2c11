import { useRef, type ReactNode } from "react";
import { ORGANIZATION, SUGGESTED_SIGN_INS } from "../demo/people";
import { Panel } from "./panel";
import "./workbench.css";

/** The page around the phone. Its own address is the link that the app opens with. */
export function Workbench(): ReactNode {
  const phone = useRef<HTMLIFrameElement>(null);

  function restartApp(): void {
    phone.current?.contentWindow?.location.replace("/");
  }

  return (
    <div className="workbench">
      <iframe
        ref={phone}
        name="phone"
        title="Phone"
        src={window.location.href}
      />
      <aside>
        <h1>Fieldwork preview</h1>
        <p>The phone app, with stand-ins for what a browser lacks.</p>

        <h2>Signing in</h2>
        <p>
          The code is printed in your terminal. Any address can found an
          organization, and these belong to {ORGANIZATION.name}:
        </p>
        <table>
          <tbody>
            {SUGGESTED_SIGN_INS.map(({ email, roles }) => (
              <tr key={email}>
                <td>
                  <code>{email}</code>
                </td>
                <td>{roles.length > 1 ? "every role" : roles[0]}</td>
              </tr>
            ))}
          </tbody>
        </table>

        <h2>What the phone meets</h2>
        <Panel />
        <div className="buttons">
          <button onClick={restartApp}>Restart the app</button>
          <button onClick={openOtherPhone}>Open a second phone</button>
        </div>
      </aside>
    </div>
  );
}

/** A browser keeps separate storage for each host name, so each is a phone of its own. */
function openOtherPhone(): void {
  const url = new URL(window.location.origin);
  url.hostname = url.hostname === "localhost" ? "127.0.0.1" : "localhost";
  window.open(url);
}
